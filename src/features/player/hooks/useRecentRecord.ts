import { useEffect, useState } from 'react';

import { updateTable } from '@/db/user-store';

import { withRecentRun } from '../recents';
import { finishedItemCount } from '../run';
import type { SessionStore } from '../session-store';
import { useRun } from './useRun';

/** Records the run once its first item is finished, so that it survives the app being closed, and again at its end. */
export function useRecentRecord(store: SessionStore, routineId: string) {
  const [id] = useState(() => `${routineId}-${Date.now()}`);
  const { counts, completed } = useRun(store, (run) => ({ counts: finishedItemCount(run) > 0, completed: run.done }));

  useEffect(() => {
    if (!counts) return;
    const run = { id, routineId, finishedAt: new Date().toISOString(), completed };
    updateTable('recentRuns', (runs) => withRecentRun(runs, run));
  }, [id, routineId, counts, completed]);
}
