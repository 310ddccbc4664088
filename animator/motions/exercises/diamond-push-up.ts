import { floor, heading, plank, type Motion, type Posture } from '../../motion';
import { upperBody } from '../shared/arm-work';

const { pose, place } = plank();

/** The heels of the hands bear the weight, so the palms can roll a little outward as the elbows bend. */
const onDiamond: Posture = { pose, place: { ball: place?.ball, wrist: { on: floor, x: 13.2, z: 40 } } };

export const motion: Motion = {
  always: {
    pose: { lowerFlex: 0, upperFlex: 0, neckFlex: -6, hipFlex: 3, knee: 1, shrug: -4 },
    place: { hand: { points: heading(-30) } },
    hands: 'flat',
  },
  keys: [
    {
      name: 'arms straight',
      base: onDiamond,
      effort: 1,
      pose: { toes: 46, armPlane: 96, armTurn: -55, elbow: 7, shoulderForward: 8 },
      place: { hand: { faces: 'down' } },
    },
    {
      name: 'chest to the hands',
      effort: 0.55,
      pose: { toes: 62, shoulderForward: 0 },
      place: { chest: { y: 24 }, elbow: { x: 28 }, hand: { faces: [-0.17, -1, -0.1] } },
    },
  ],
  view: { around: 54, above: 24, focus: upperBody },
  formView: { around: -88, above: 10 },
};
