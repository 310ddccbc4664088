import { useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { updateTable, useTable } from '@/db/user-store';
import { counted } from '@/lib/words';

export function ResetTimesRow() {
  const count = useTable('customTimes').length;
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function reset() {
    updateTable('customTimes', () => []);
    close();
    showToast('Custom times reset');
  }

  return (
    <>
      <ListRow
        icon="refresh-outline"
        title="Reset custom times"
        subtitle={count ? `${counted(count, 'time')} changed` : 'No times changed'}
        onPress={() => (count ? setAsking(true) : showToast('Every routine has its original times', 'info'))}
      />
      <AlertDialog
        open={asking}
        title="Reset custom times?"
        message="Every routine goes back to its original times. This cannot be undone."
        primary={{ label: 'Reset', onPress: reset }}
        secondary={{ label: 'Keep my times', onPress: close }}
        onDismiss={close}
      />
    </>
  );
}
