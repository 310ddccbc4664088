import bodyFrames from './catalogue/body-frames.json';
import breathing from './catalogue/breathing.json';
import editions from './catalogue/editions.json';
import armExercises from './catalogue/exercises/arms.json';
import backExercises from './catalogue/exercises/back.json';
import chestExercises from './catalogue/exercises/chest.json';
import coreExercises from './catalogue/exercises/core.json';
import hipExercises from './catalogue/exercises/hips.json';
import legExercises from './catalogue/exercises/legs.json';
import shoulderExercises from './catalogue/exercises/shoulders.json';
import muscles from './catalogue/muscles.json';
import armBalancePoses from './catalogue/poses/arm-balances.json';
import backbendPoses from './catalogue/poses/backbends.json';
import balancingPoses from './catalogue/poses/balancing.json';
import forwardBendPoses from './catalogue/poses/forward-bends.json';
import inversionPoses from './catalogue/poses/inversions.json';
import restPoses from './catalogue/poses/rest.json';
import seatedPoses from './catalogue/poses/seated.json';
import standingPoses from './catalogue/poses/standing.json';
import twistPoses from './catalogue/poses/twists.json';
import breathingRoutines from './catalogue/routines/breathing.json';
import stretchingRoutines from './catalogue/routines/stretching.json';
import yogaRoutines from './catalogue/routines/yoga.json';
import chairStretches from './catalogue/stretches/chair.json';
import kneelingStretches from './catalogue/stretches/kneeling.json';
import lyingStretches from './catalogue/stretches/lying.json';
import seatedStretches from './catalogue/stretches/seated.json';
import standingStretches from './catalogue/stretches/standing.json';
import type { Catalogue, ExerciseMuscle } from './schema';

const exerciseEntries = [
  ...chestExercises,
  ...shoulderExercises,
  ...backExercises,
  ...armExercises,
  ...legExercises,
  ...hipExercises,
  ...coreExercises,
];

const ROLES = ['primary', 'secondary'] as const;

const exerciseMuscles = exerciseEntries.flatMap((entry): ExerciseMuscle[] =>
  ROLES.flatMap((role) => entry[role].map((muscleId) => ({ exerciseId: entry.id, muscleId, role }))),
);

/** All bundled content. A test checks it against the schema, so start-up does not have to. */
export const catalogue = {
  muscles,
  exercises: exerciseEntries.map(({ primary, secondary, ...exercise }) => exercise),
  exerciseMuscles,
  stretches: [...standingStretches, ...chairStretches, ...kneelingStretches, ...seatedStretches, ...lyingStretches],
  poses: [
    ...standingPoses,
    ...balancingPoses,
    ...seatedPoses,
    ...forwardBendPoses,
    ...backbendPoses,
    ...twistPoses,
    ...armBalancePoses,
    ...inversionPoses,
    ...restPoses,
  ],
  breathing,
  routines: [...stretchingRoutines, ...yogaRoutines, ...breathingRoutines],
  bodyFrames,
} as Catalogue;

/** Each edition is a fingerprint of the content. A test asks for a new one when the content changes. */
export const CONTENT_VERSION = editions.length;
