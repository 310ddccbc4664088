import type { Routine } from '@/data/schema';
import { counted } from '@/lib/words';

/** A routine's items, with one that comes round again counted once. */
export const distinctItems = ({ items }: Routine) =>
  items.filter((item, index) => items.findIndex(({ refId }) => refId === item.refId) === index);

/** "8 stretches", "12 poses" or "Breathing". */
export function describeContents(routine: Routine) {
  if (routine.kind === 'breathing') return 'Breathing';
  const count = routine.items.length;
  return routine.kind === 'stretch' ? counted(count, 'stretch', 'stretches') : counted(count, 'pose');
}
