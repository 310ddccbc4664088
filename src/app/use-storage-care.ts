import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { installContent } from '@/db/install-content';
import type { StorageProblem } from '@/db/stored-table';
import { syncUserTables, useStorageProblem } from '@/db/user-store';

const MESSAGES: Record<StorageProblem, string> = {
  unread: 'Your saved data could not be opened, so changes are not being saved yet. Nothing has been erased.',
  unsaved: 'Your last change could not be saved. Free up some space and Sinew will try again.',
  damaged: 'Some saved data was damaged and has been set aside. The rest is safe.',
  newer: 'Your data is from a newer version of Sinew. Update the app to save changes.',
};

/** Long enough for the first screen to have loaded its pictures. */
const CONTENT_DELAY_MS = 2000;

/** Once the tables have loaded: tells the user of storage problems, retries them, and keeps the content keys sound. */
export function useStorageCare() {
  const latest = useStorageProblem();
  useEffect(() => {
    if (latest.problem) showToast(MESSAGES[latest.problem], 'error');
  }, [latest]);

  useEffect(() => {
    const timer = setTimeout(installContent, CONTENT_DELAY_MS);
    const subscription = AppState.addEventListener('change', syncUserTables);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
