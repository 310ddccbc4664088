import { floor, kneeling, mat, plank, type Motion, type Posture } from '../../motion';
import { pushUp, straightTrunk } from '../shared/push-ups';

const onKnees: Posture = {
  pose: { ...plank().pose, y: 31, z: -5, lean: 56, knee: 36, ankle: -65, toes: 0 },
  place: { ...kneeling({ z: -40 }).place, hand: { on: floor, x: 30, z: 42, points: 'forward' } },
};

export const motion: Motion = {
  props: [mat({ at: [0, -14], width: 80 })],
  always: { pose: straightTrunk },
  keys: pushUp(onKnees, 20, [0, 0]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
