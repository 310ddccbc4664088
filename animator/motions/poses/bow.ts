import { floor, lyingOnFront, skinOf, type Motion, type Places } from '../../motion';
import { longMat } from '../shared/face-down';

/** The palm is offset behind the ankle's axis so that the fingers close on the front of the shin. */
const anklesHeld: Places = { hand: { on: skinOf('ankle', [1, 0, -0.5], -4) } };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  props: [longMat],
  view: { around: 76, above: 5 },
  always: { pose: { hipOut: 4, hipTurn: 0 } },
  keys: [
    { name: 'face down', base: lyingOnFront(), pose: { neckFlex: -5, armTurn: -10, pronate: 85 } },
    {
      name: 'knees bent',
      through: true,
      seconds: 1.4,
      effort: 0,
      pose: {
        lean: 88,
        lowerFlex: -10,
        upperFlex: -6,
        hipFlex: 2,
        knee: 115,
        ankle: -40,
        armRaise: 34,
        armPlane: -65,
        armTurn: 0,
      },
      place: { chest: 'free', instep: 'free', wrist: 'free', waist: { on: floor, slides: true } },
    },
    {
      name: 'ankles held',
      seconds: 1,
      pause: 0.3,
      effort: 0.2,
      pose: { lean: 90, lowerFlex: -16, upperFlex: -10, hipFlex: 2, elbow: 6, shoulderForward: -14, pronate: 90 },
      place: anklesHeld,
      hands: 'clasp',
    },
    {
      name: 'bow',
      seconds: 2.4,
      pose: { lean: 92, lowerFlex: -46, upperFlex: -30, neckFlex: -18, hipFlex: -40, elbow: 4, shoulderForward: -24 },
      place: { pelvis: { on: floor }, waist: 'free' },
    },
  ],
};
