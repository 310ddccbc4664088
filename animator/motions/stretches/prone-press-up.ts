import { floor, lyingOnFront, mat, type Motion } from '../../motion';

export const motion: Motion = {
  props: [mat({ at: [0, -10], length: 200 })],
  always: { pose: { knee: 0, hipOut: 3, hipTurn: 0, ankle: -66 } },
  keys: [
    {
      name: 'face down',
      base: lyingOnFront(),
      pause: 0.4,
      pose: { neckFlex: -10, armRaise: 36, armPlane: -38, pronate: 165 },
      place: { hand: { on: floor, x: 28, z: 60, points: 'forward' } },
    },
    {
      name: 'chest up',
      seconds: 2.2,
      pause: 1,
      pose: { lean: 64, lowerFlex: -30, upperFlex: -17, neckFlex: -12, shrug: 8, shoulderForward: -10, elbow: 15 },
      place: { chest: 'free' },
    },
  ],
  view: { around: 50, above: 8 },
};
