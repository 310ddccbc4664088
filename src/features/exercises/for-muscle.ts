import type { Equipment, Exercise, ExerciseMuscle, Stretch, YogaPose } from '@/data/schema';
import { content } from '@/db/content';
import { coveredMuscleIds } from '@/features/body/muscles';
import { compareNames } from '@/lib/words';

export type Role = ExerciseMuscle['role'];
export type Working<Movement> = Movement & { name: string; role: Role };

function primaryFirst(a: Working<object>, b: Working<object>) {
  if (a.role === b.role) return compareNames(a.name, b.name);
  return a.role === 'primary' ? -1 : 1;
}

/** Each exercise that works a muscle or any of its sub-parts, once. No equipment chosen means all of it. */
export function exercisesFor(muscleId: string, equipment: readonly Equipment[]): Working<Exercise>[] {
  const covered = coveredMuscleIds(muscleId);
  const roles = new Map<string, Role>();
  for (const link of content.exerciseMuscles) {
    if (covered.includes(link.muscleId) && roles.get(link.exerciseId) !== 'primary') {
      roles.set(link.exerciseId, link.role);
    }
  }
  return [...roles]
    .map(([exerciseId, role]) => ({ ...content.exercises.get(exerciseId), role }))
    .filter((exercise) => equipment.length === 0 || equipment.includes(exercise.equipment))
    .sort(primaryFirst);
}

function working<Movement extends Pick<Stretch, 'name' | 'muscleIds' | 'secondaryMuscleIds'>>(
  muscleId: string,
  movements: readonly Movement[],
): Working<Movement>[] {
  const covered = coveredMuscleIds(muscleId);
  const touches = (muscleIds: string[]) => muscleIds.some((id) => covered.includes(id));
  return movements
    .filter(({ muscleIds, secondaryMuscleIds }) => touches(muscleIds) || touches(secondaryMuscleIds))
    .map((movement): Working<Movement> => ({
      ...movement,
      role: touches(movement.muscleIds) ? 'primary' : 'secondary',
    }))
    .sort(primaryFirst);
}

export const stretchesFor = (muscleId: string): Working<Stretch>[] => working(muscleId, content.stretches.all);

export function posesFor(muscleId: string): Working<YogaPose>[] {
  const named = content.poses.all.map((pose) => ({ ...pose, name: pose.englishName }));
  return working(muscleId, named);
}
