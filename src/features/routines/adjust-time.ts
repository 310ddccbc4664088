import type { Routine } from '@/data/schema';
import { updateTable } from '@/db/user-store';

import { clampSeconds, withCustomTime } from './custom-times';
import type { TimelineItem } from './timeline';

/** Saves a longer or shorter time for an item, within its limits. */
export function adjustTime(routine: Routine, item: TimelineItem, changeSec: number) {
  const seconds = clampSeconds(item.seconds + changeSec, item.minSec);
  updateTable('customTimes', (times) => withCustomTime(times, routine, item.index, seconds));
}
