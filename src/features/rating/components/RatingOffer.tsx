import { useEffect, useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { readTable, updateTable } from '@/db/user-store';
import { useServices } from '@/services/context';

import { openStorePage, tryReviewSheet } from '../rate-app';
import { countCompletedRun, isOfferDue, noteOffer } from '../rating';

/** Lets the end of the routine be seen first. */
const OFFER_DELAY_MS = 1200;

/** Mount once for each completed run: it counts the run, and offers the rating when that is due. */
export function RatingOffer() {
  const { review } = useServices();
  const [asking, setAsking] = useState(false);

  useEffect(() => updateTable('appPrefs', countCompletedRun), []);

  useEffect(() => {
    const timer = setTimeout(async () => {
      const now = new Date();
      if (!isOfferDue(readTable('appPrefs'), now)) return;
      updateTable('appPrefs', (prefs) => noteOffer(prefs, now));
      if (!(await tryReviewSheet(review))) setAsking(true);
    }, OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [review]);

  const close = () => setAsking(false);
  const accept = () => {
    close();
    void openStorePage(review);
  };

  return (
    <AlertDialog
      open={asking}
      icon="star"
      title="Rate Sinew?"
      message="A rating helps other people find it. This opens the store."
      primary={{ label: 'Open the store', onPress: accept }}
      secondary={{ label: 'Not now', onPress: close }}
      onDismiss={close}
    />
  );
}
