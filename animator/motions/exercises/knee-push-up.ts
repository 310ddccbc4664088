import { floor, kneeling, mat, plank, type Motion, type Posture } from '../../motion';
import { createFloorPushUpKeys, handsWide, straightTrunk } from '../shared/push-ups';

const onKnees: Posture = {
  pose: { ...plank().pose, y: 31, z: -5, lean: 56, knee: 36, ankle: -65, toes: 0 },
  place: { ...kneeling({ z: -40 }).place, hand: { on: floor, ...handsWide, z: 40 } },
};

export const motion: Motion = {
  props: [mat({ at: [0, -14], width: 110 })],
  always: { pose: straightTrunk },
  keys: createFloorPushUpKeys(onKnees, 22, [0, 0]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
