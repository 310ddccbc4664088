import { lyingOnBack, mat, wall, type Motion } from '../../motion';
import { armsRestingOpen } from '../shared/resting';

const support = wall({ side: 'front', distance: 22 });

export const motion: Motion = {
  eyesClosed: true,
  props: [support, mat({ at: [0, -70], length: 183 })],
  keys: [
    {
      name: 'knees in',
      base: lyingOnBack(),
      pose: { lean: -94, lowerFlex: 8, hipFlex: 126, hipOut: 2, hipTurn: 0, knee: 108, ankle: -18 },
      place: { foot: { on: support.face, x: 9, points: 'up' } },
    },
    {
      name: 'legs up',
      seconds: 2.3,
      pose: { lean: -90, lowerFlex: 3, knee: 3, hipOut: 0, hipTurn: 6, ankle: -15 },
      place: { heel: { on: support.face, x: 9 } },
    },
    { name: 'palms up', seconds: 1.7, ...armsRestingOpen(44) },
  ],
  view: { around: 104, above: 16 },
};
