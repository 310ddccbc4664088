import type { Breathing, Muscle } from '@/data/schema';
import { content } from '@/db/content';
import { capitalise } from '@/lib/words';

/** Anything that Search can find. */
export interface Entry {
  /** Unique across all kinds. */
  id: string;
  kind: 'muscle' | 'exercise' | 'stretch' | 'pose' | 'routine';
  /** Its id in the catalogue. */
  refId: string;
  name: string;
  otherNames: string[];
  /** What it is, as shown under its name. */
  facts: string[];
  /** The names of its main muscles. */
  muscleNames: string[];
}

const ROUTINE_KINDS = { stretch: 'Stretching routine', yogaFlow: 'Yoga flow', breathing: 'Breathing exercise' };

/** Parts of the body that people search for but that are no single muscle. */
const REGIONS = {
  Arms: ['biceps', 'triceps', 'forearms'],
  Back: ['upper-back', 'lats', 'lower-back'],
  Hips: ['glutes', 'abductors', 'hip-flexors', 'adductors'],
  Legs: ['quads', 'hamstrings', 'calves'],
};

function otherNamesOf({ id, otherNames }: Muscle): string[] {
  const regions = Object.entries(REGIONS).filter(([, muscleIds]) => muscleIds.includes(id));
  return [...otherNames, ...regions.map(([region]) => region)];
}

function namesOf(muscle: Muscle): string[] {
  const wholeNames = muscle.parentId === null ? [] : namesOf(content.muscles.get(muscle.parentId));
  return [muscle.name, ...otherNamesOf(muscle), ...wholeNames];
}

function breathingNamesOf({ name, sanskritName, otherNames }: Breathing): string[] {
  return [name, sanskritName, sanskritName.replace(/( pranayama)?$/i, ' Pranayama'), ...otherNames];
}

function entry(
  kind: Entry['kind'],
  { id, name, otherNames }: Pick<Entry, 'id' | 'name' | 'otherNames'>,
  facts: string[],
  muscleIds: string[] = [],
): Entry {
  const muscleNames = muscleIds.flatMap((muscleId) => namesOf(content.muscles.get(muscleId)));
  return { id: `${kind}/${id}`, kind, refId: id, name, otherNames, facts: facts.map(capitalise), muscleNames };
}

export function listEntries(): Entry[] {
  const primaryIds = new Map<string, string[]>();
  for (const { exerciseId, muscleId, role } of content.exerciseMuscles) {
    if (role === 'primary') primaryIds.set(exerciseId, [...(primaryIds.get(exerciseId) ?? []), muscleId]);
  }
  return [
    ...content.muscles.all.map((muscle) =>
      entry('muscle', { ...muscle, otherNames: otherNamesOf(muscle) }, ['Muscle']),
    ),
    ...content.exercises.all.map((exercise) =>
      entry('exercise', exercise, ['Exercise', exercise.equipment], primaryIds.get(exercise.id)),
    ),
    ...content.stretches.all.map((stretch) =>
      entry('stretch', stretch, ['Stretch', stretch.position], stretch.muscleIds),
    ),
    ...content.poses.all.map(({ id, englishName, sanskritName, otherNames, level, muscleIds }) =>
      entry(
        'pose',
        { id, name: englishName, otherNames: [sanskritName, ...otherNames] },
        ['Yoga pose', level],
        muscleIds,
      ),
    ),
    ...content.routines.all.map(({ id, kind, title, otherNames, items }) => {
      // A breathing exercise has no page but its routine's.
      const breathingNames = (kind === 'breathing' ? items : [])
        .map(({ refId }) => content.breathing.get(refId))
        .flatMap(breathingNamesOf);
      return entry('routine', { id, name: title, otherNames: [...otherNames, ...breathingNames] }, [
        ROUTINE_KINDS[kind],
      ]);
    }),
  ];
}
