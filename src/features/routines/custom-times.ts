import type { Routine } from '@/data/schema';
import type { CustomTime } from '@/db/user-schema';

export const STEP_SEC = 5;
export const MIN_SEC = 10;
export const MAX_SEC = 180;

/** The nearest time that an item may have. */
export function clampSeconds(seconds: number, minSec = MIN_SEC): number {
  return Math.min(MAX_SEC, Math.max(minSec, Math.round(seconds / STEP_SEC) * STEP_SEC));
}

/** A routine's saved seconds by item index. A time whose item has moved follows it to its nearest free place. */
export function savedSeconds(routine: Routine, times: readonly CustomTime[]): Map<number, number> {
  const own = times.filter((time) => time.routineId === routine.id);
  const isInPlace = (time: CustomTime) => routine.items[time.itemIndex]?.refId === time.refId;
  const saved = new Map(own.filter(isInPlace).map((time) => [time.itemIndex, time.seconds]));

  for (const time of own.filter((each) => !isInPlace(each))) {
    const [nearest] = routine.items
      .flatMap((item, index) => (item.refId === time.refId && !saved.has(index) ? [index] : []))
      .sort((a, b) => Math.abs(a - time.itemIndex) - Math.abs(b - time.itemIndex));
    if (nearest !== undefined) saved.set(nearest, time.seconds);
  }
  return saved;
}

/** The table after one item's time is set. The routine's other rows are rewritten at their present places. */
export function withCustomTime(
  times: readonly CustomTime[],
  routine: Routine,
  itemIndex: number,
  seconds: number,
): CustomTime[] {
  const saved = savedSeconds(routine, times).set(itemIndex, clampSeconds(seconds));
  const rows = routine.items.flatMap(({ refId }, index) => {
    const custom = saved.get(index);
    return custom === undefined ? [] : [{ routineId: routine.id, itemIndex: index, refId, seconds: custom }];
  });
  return [...times.filter((time) => time.routineId !== routine.id), ...rows];
}
