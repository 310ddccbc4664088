import type { Motion } from '../../motion';
import { feetTogether, palmsPressed } from '../shared/standing-poses';

export const motion: Motion = {
  view: { around: 25, above: 6 },
  keys: [
    { name: 'standing', base: feetTogether() },
    {
      name: 'hands rising',
      through: true,
      seconds: 1.3,
      place: { hand: { rides: 'chest', x: 13, y: -17, z: 32, faces: 'in' } },
      hands: 'prayer',
    },
    {
      name: 'palms together',
      seconds: 1.3,
      pose: { lean: 0, lowerFlex: 0, upperFlex: 0, shrug: -3, wrist: -74 },
      place: palmsPressed,
    },
  ],
};
