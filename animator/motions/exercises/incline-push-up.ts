import { adjustableBench, plank, type Motion, type Posture } from '../../motion';
import { pushUp, straightBody } from '../shared/push-ups';

const bench = adjustableBench({ at: [35, 49], turn: 90 });
const { pose, place } = plank({ feet: -76 });

const handsOnBench: Posture = {
  pose: { ...pose, y: 68, z: -12, lean: 50, armRaise: 65, wrist: -65, toes: 40 },
  place: { ...place, hand: { on: bench.back, x: 30, z: 42, points: 'forward' } },
};

export const motion: Motion = {
  props: [bench],
  always: { pose: straightBody },
  keys: pushUp(handsOnBench, 63, [26, 56]),
  view: { around: 38, above: 2 },
  formView: { around: 92, above: 8 },
};
