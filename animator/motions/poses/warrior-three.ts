import type { Motion } from '../../motion';
import { armsOverhead, feetTogether, weightOnLeftFoot } from '../shared/standing-poses';

export const motion: Motion = {
  lit: { glutes: 'both', 'lower-back': 'both', abs: 'both', 'front-shoulder': 'both' },
  view: { around: 104, above: 14 },
  always: { pose: { ...armsOverhead, turn: 0, roll: 0 }, hands: 'prayer' },
  keys: [
    { name: 'arms overhead', base: feetTogether() },
    weightOnLeftFoot(),
    {
      name: 'tipping',
      through: true,
      seconds: 1.2,
      pose: { lean: 35, tilt: 0, kneeL: 10, hipFlexR: 0, hipOutR: 0, kneeR: 8, ankleR: -5 },
      place: { ballR: 'free' },
    },
    {
      name: 'level',
      seconds: 2,
      pose: { lean: 89, tilt: 0, upperFlex: -4, kneeL: 4, hipFlexR: 0, hipOutR: 0, hipTurnR: 0, kneeR: 1, ankleR: 0 },
    },
  ],
};
