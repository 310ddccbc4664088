import type { Muscle } from '@/data/schema';
import { content } from '@/db/content';

const partsOf = (muscleId: string) => content.muscles.all.filter(({ parentId }) => parentId === muscleId);

/** The muscles on the body that a choice stands for: its sub-parts, or just itself. */
export function coveredMuscleIds(muscleId: string): string[] {
  const parts = partsOf(muscleId);
  return parts.length > 0 ? parts.map(({ id }) => id) : [muscleId];
}

/** The whole muscle and then its sub-parts, from any one of them. Empty for an undivided muscle. */
export function familyOf(muscleId: string): Muscle[] {
  const whole = content.muscles.get(content.muscles.get(muscleId).parentId ?? muscleId);
  const parts = partsOf(whole.id);
  return parts.length > 0 ? [whole, ...parts] : [];
}
