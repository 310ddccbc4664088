import type { RecentRun } from '@/db/user-schema';

const KEPT_RUNS = 10;

/** The table with a run added, or brought up to date, at its front. */
export function withRecentRun(runs: readonly RecentRun[], run: RecentRun): RecentRun[] {
  return [run, ...runs.filter(({ id }) => id !== run.id)].slice(0, KEPT_RUNS);
}
