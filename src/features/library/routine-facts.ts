import type { Routine } from '@/data/schema';
import { dedupeBy } from '@/lib/arrays';
import { counted } from '@/lib/words';

/** A routine's items, with one that comes round again counted once. */
export const distinctItems = ({ items }: Routine) => dedupeBy(items, ({ refId }) => refId);

/** "8 stretches", "12 poses" or "Breathing". */
export function describeContents(routine: Routine) {
  if (routine.kind === 'breathing') return 'Breathing';
  const count = routine.items.length;
  return routine.kind === 'stretch' ? counted(count, 'stretch', 'stretches') : counted(count, 'pose');
}
