import { floor, heading, kneeling, mat, plank, type Motion, type Posture } from '../../motion';
import { createFloorPushUpKeys, straightTrunk } from '../shared/push-ups';

/** The wrists are under the elbows at the bottom. With less hand turn-out, the `wristSide` limit flexes the spine. */
const onKnees: Posture = {
  pose: { ...plank().pose, y: 31, z: -5, lean: 56, knee: 36, ankle: -65, toes: 0 },
  place: { ...kneeling({ z: -40 }).place, hand: { on: floor, x: 39, z: 28.5, points: heading(41) } },
};

const [top, bottom] = createFloorPushUpKeys(onKnees, 21, [0, 0]);

export const motion: Motion = {
  props: [mat({ at: [0, -14], width: 110 })],
  always: { pose: straightTrunk },
  keys: [top, { ...bottom, place: { ...bottom.place, elbow: { x: 33 } } }],
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
