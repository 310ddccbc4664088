import { floor, lyingOnFront, mat, type Motion } from '../../motion';

export const motion: Motion = {
  props: [mat({ at: [0, -10], length: 200 })],
  always: { pose: { knee: 0, hipOut: 3, hipTurn: 0, ankle: -66 } },
  keys: [
    {
      name: 'face down',
      base: lyingOnFront(),
      pause: 0.4,
      pose: { neckFlex: -10, armRaise: 35, armPlane: -55, pronate: 165 },
      place: { hand: { on: floor, x: 26, z: 56, points: 'forward' } },
    },
    {
      name: 'chest up',
      seconds: 2.2,
      pause: 1,
      pose: { lean: 64, lowerFlex: -30, upperFlex: -17, neckFlex: -12, shrug: 0 },
      place: { chest: 'free', elbow: { x: 25 } },
    },
  ],
  view: { around: 50, above: 8 },
};
