import type { DateTime } from 'luxon';

import type { DailyAllowance } from '@/db/user-schema';

/** `free` means that starting the routine would use the day's free slot. */
export type RoutineAccess = 'free' | 'unlocked' | 'locked';

/** The allowance in force at a moment: the stored one on its own local date, and a fresh one on any other. */
export function allowanceAt(now: DateTime<true>, stored: DailyAllowance | null): DailyAllowance {
  const date = now.toISODate();
  return stored?.date === date ? stored : { date, freeUsedRoutineId: null, adUnlockedRoutineIds: [] };
}

export function accessTo(routineId: string, allowance: DailyAllowance): RoutineAccess {
  if (allowance.freeUsedRoutineId === routineId || allowance.adUnlockedRoutineIds.includes(routineId)) {
    return 'unlocked';
  }
  return allowance.freeUsedRoutineId === null ? 'free' : 'locked';
}

/** Fills the free slot, unless it is used or the routine is already open. */
export function withFreeRoutine(routineId: string, allowance: DailyAllowance): DailyAllowance {
  return accessTo(routineId, allowance) === 'free' ? { ...allowance, freeUsedRoutineId: routineId } : allowance;
}

export function withAdUnlock(routineId: string, allowance: DailyAllowance): DailyAllowance {
  if (accessTo(routineId, allowance) === 'unlocked') return allowance;
  return { ...allowance, adUnlockedRoutineIds: [...allowance.adUnlockedRoutineIds, routineId] };
}
