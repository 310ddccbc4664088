import { floor, lyingOnBack, type Motion, type Places } from '../../motion';
import { armsRestingOpen } from '../shared/resting';

const arms = armsRestingOpen(38);
const solesTogether: Places = { instep: { on: floor, slides: true, x: 3.8, z: 49, faces: 'in', points: 'forward' } };

export const motion: Motion = {
  eyesClosed: true,
  keys: [
    {
      name: 'lying',
      base: lyingOnBack({ kneesBent: true }),
      place: { foot: { on: floor, x: 6.5, z: 39, points: 'forward' } },
    },
    {
      name: 'knees parting',
      through: true,
      seconds: 1.2,
      pose: { hipOut: 28 },
      place: { instep: { on: floor, slides: true, x: 5.5, z: 49, faces: [-0.7, -1, 0], points: 'forward' } },
    },
    {
      name: 'knees open',
      seconds: 1.3,
      pose: { hipOut: 54 },
      place: solesTogether,
    },
    { name: 'palms up', seconds: 1.6, ...arms, place: { ...arms.place, ...solesTogether } },
  ],
  view: { around: 78, above: 42 },
};
