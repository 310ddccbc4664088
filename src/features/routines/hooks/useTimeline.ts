import { useMemo } from 'react';

import type { Routine } from '@/data/schema';
import { movementFor } from '@/db/content';
import { mediaFor } from '@/db/media';
import { usePref, useTable } from '@/db/user-store';

import { buildTimeline } from '../timeline';

/** A routine's timeline, with the user's own times and their time to change sides. */
export function useTimeline(routine: Routine) {
  const customTimes = useTable('customTimes');
  const sideChangeSec = usePref('sideChangeSec');
  return useMemo(
    () => buildTimeline(routine, { movementFor, mediaFor }, { customTimes, sideChangeSec }),
    [routine, customTimes, sideChangeSec],
  );
}

export const useRoutineTotalSec = (routine: Routine) => useTimeline(routine).totalMs / 1000;
