import { catalogue, CONTENT_VERSION } from '@/data/catalogue';
import type { RoutineItem } from '@/data/schema';

function indexed<Row extends { id: string }>(kind: string, all: Row[]) {
  const byId = new Map(all.map((row) => [row.id, row]));
  return {
    all,
    /** For an id in the user's data, whose row a content update may have dropped. */
    find: (id: string) => byId.get(id),
    /** For an id that comes from the catalogue itself. */
    get: (id: string) => {
      const row = byId.get(id);
      if (!row) throw new Error(`The catalogue has no ${kind} "${id}"`);
      return row;
    },
  };
}

export const content = {
  version: CONTENT_VERSION,
  muscles: indexed('muscle', catalogue.muscles),
  exercises: indexed('exercise', catalogue.exercises),
  stretches: indexed('stretch', catalogue.stretches),
  poses: indexed('pose', catalogue.poses),
  breathing: indexed('breathing exercise', catalogue.breathing),
  routines: indexed('routine', catalogue.routines),
  exerciseMuscles: catalogue.exerciseMuscles,
  bodyFrames: catalogue.bodyFrames,
};

/** The stretch, pose or breathing exercise that a routine's item names. `refType` tells them apart. */
export function movementFor({ refType, refId }: Pick<RoutineItem, 'refType' | 'refId'>) {
  if (refType === 'stretch') return { refType, ...content.stretches.get(refId) };
  if (refType === 'breathing') return { refType, ...content.breathing.get(refId) };
  const pose = content.poses.get(refId);
  return { refType, ...pose, name: pose.englishName };
}
