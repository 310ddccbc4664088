import { adjustableBench, plank, type Motion, type Posture } from '../../motion';
import { pushUp, straightBody } from '../shared/push-ups';

const feet = -86;
const bench = adjustableBench({ at: [35, feet - 4], turn: 90 });
const { pose, place } = plank({ hands: 50, handX: 30 });

const feetOnBench: Posture = {
  pose: { ...pose, y: 58, lean: 90, armRaise: 85 },
  place: { ...place, ball: { on: bench.back, x: 9, z: feet, points: 'forward' } },
};

export const motion: Motion = {
  props: [bench],
  always: { pose: straightBody },
  keys: pushUp(feetOnBench, 25, [56, 86]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
