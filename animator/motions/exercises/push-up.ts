import { floor, plank, type Motion, type Posture } from '../../motion';
import { createFloorPushUpKeys, handsWide, straightBody } from '../shared/push-ups';

const { pose, place } = plank();
const onToes: Posture = { pose, place: { ...place, hand: { on: floor, ...handsWide, z: 47 } } };

export const motion: Motion = {
  always: { pose: straightBody },
  keys: createFloorPushUpKeys(onToes, 22, [30, 90]),
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
