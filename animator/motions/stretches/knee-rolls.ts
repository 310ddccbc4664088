import { floor, lyingOnBack, mirrored, type Key, type Motion } from '../../motion';
import { armsRestingOpen } from '../shared/resting';

const armsOut = armsRestingOpen(80);
const lying = lyingOnBack({ kneesBent: true });
const kneesLeft: Key = {
  name: 'knees to the left',
  base: lying,
  seconds: 1.2,
  pause: 0.3,
  effort: 1,
  pose: { turn: 0, roll: 42, lowerTwist: -13, upperTwist: -29 },
  place: {
    heelL: { on: floor, slides: true, x: 5, z: 43 },
    heelR: { x: -2, y: 8, z: 43 },
    chest: { x: 0 },
    kneeL: { x: 37 },
    kneeR: { from: 'kneeL', x: -8, y: 9 },
  },
};

export const motion: Motion = {
  always: armsOut,
  keys: [
    kneesLeft,
    {
      name: 'knees up',
      base: lying,
      through: true,
      seconds: 1.2,
      effort: 0.2,
      place: { heel: { on: floor, slides: true, x: 5, z: 43, faces: 'down' }, knee: { x: 6 } },
    },
    { ...mirrored(kneesLeft), name: 'knees to the right' },
  ],
  view: { around: 166, above: 34 },
};
