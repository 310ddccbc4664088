import { adjustableBench, floor, plank, type Motion, type Posture } from '../../motion';
import { handsWide, pushUp, straightBody } from '../shared/push-ups';

const feet = -86;
const bench = adjustableBench({ at: [35, feet - 4], turn: 90 });

const feetOnBench: Posture = {
  pose: { ...plank().pose, y: 58, lean: 90, armRaise: 85 },
  place: { hand: { on: floor, ...handsWide, z: 49 }, ball: { on: bench.back, x: 9, z: feet, points: 'forward' } },
};

export const motion: Motion = {
  props: [bench],
  always: { pose: straightBody },
  keys: pushUp(feetOnBench, 28, [52, 89]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
