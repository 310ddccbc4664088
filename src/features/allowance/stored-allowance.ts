import { DateTime } from 'luxon';

import type { DailyAllowance } from '@/db/user-schema';
import { readTable, updateTable } from '@/db/user-store';

import { accessTo, allowanceAt, withAdUnlock, withFreeRoutine } from './allowance';

function updateToday(change: (allowance: DailyAllowance) => DailyAllowance): DailyAllowance {
  const now = DateTime.now();
  updateTable('dailyAllowance', (stored) => change(allowanceAt(now, stored)));
  return allowanceAt(now, readTable('dailyAllowance'));
}

/** Stores a fresh allowance if the local date has changed. */
export function rollOver() {
  const stored = readTable('dailyAllowance');
  if (allowanceAt(DateTime.now(), stored) !== stored) updateToday((fresh) => fresh);
}

/** Whether the routine may start now. It takes the day's free slot if that is unused. */
export function claimRoutine(routineId: string): boolean {
  const today = updateToday((allowance) => withFreeRoutine(routineId, allowance));
  return accessTo(routineId, today) === 'unlocked';
}

export function grantAdUnlock(routineId: string) {
  updateToday((allowance) => withAdUnlock(routineId, allowance));
}
