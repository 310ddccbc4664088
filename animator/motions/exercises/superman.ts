import { floor, lyingOnFront, type Motion } from '../../motion';

export const motion: Motion = {
  mat: true,
  always: {
    hands: 'flat',
    pose: { elbow: 5, knee: 2, wrist: 0, ankle: -60, ankleSide: 0, hipOut: 3, hipTurn: 5, shrug: 10 },
    place: { hand: { faces: 'down' } },
  },
  keys: [
    {
      name: 'lying long',
      base: lyingOnFront(),
      pause: 0.3,
      pose: { armRaise: 162, armPlane: 35, neckFlex: -6 },
      place: { wrist: { on: floor, slides: true, x: 26 } },
    },
    {
      name: 'lifted',
      seconds: 1.15,
      pause: 1,
      pose: { lean: 88, lowerFlex: -12, upperFlex: -9, neckFlex: 4, hipFlex: -11 },
      place: { chest: 'free', instep: 'free', waist: { on: floor }, wrist: { x: 26, y: 27 } },
    },
  ],
  view: { around: 58, above: 32 },
  formView: { around: 90, above: 8 },
};
