import { DateTime } from 'luxon';

import type { RecentRun } from '@/db/user-schema';
import { dedupeBy } from '@/lib/arrays';

/** Each routine's latest run, newest first. */
export function latestRuns(runs: RecentRun[]) {
  const newestFirst = [...runs].sort((a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt));
  return dedupeBy(newestFirst, ({ routineId }) => routineId);
}

/** "Finished today", "Started 3 days ago". */
export function describeRun({ completed, finishedAt }: RecentRun, today: DateTime) {
  const days = Math.round(today.startOf('day').diff(DateTime.fromISO(finishedAt).startOf('day'), 'days').days);
  const when = ['today', 'yesterday'][Math.max(days, 0)] ?? `${days} days ago`;
  return `${completed ? 'Finished' : 'Started'} ${when}`;
}
