import { DateTime } from 'luxon';

import type { RecentRun } from '@/db/user-schema';

/** Each routine's latest run, newest first. */
export const latestRuns = (runs: RecentRun[]) =>
  [...runs]
    .sort((a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt))
    .filter((run, index, sorted) => sorted.findIndex(({ routineId }) => routineId === run.routineId) === index);

/** "Finished today", "Started 3 days ago". */
export function describeRun({ completed, finishedAt }: RecentRun, today: DateTime) {
  const days = Math.round(today.startOf('day').diff(DateTime.fromISO(finishedAt).startOf('day'), 'days').days);
  const when = ['today', 'yesterday'][Math.max(days, 0)] ?? `${days} days ago`;
  return `${completed ? 'Finished' : 'Started'} ${when}`;
}
