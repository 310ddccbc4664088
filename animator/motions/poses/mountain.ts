import type { Motion } from '../../motion';
import { feetTogether } from '../shared/standing-poses';

export const motion: Motion = {
  view: { around: 22, above: 6 },
  keys: [
    { name: 'at ease', base: feetTogether(), pose: { knee: 12, upperFlex: 8, chinTuck: -6, shoulderForward: 8 } },
    {
      name: 'tall',
      seconds: 2.4,
      pose: {
        ...{ knee: 2, lean: 0, upperFlex: -2, chinTuck: 3, shoulderForward: -4, shrug: -3 },
        ...{ armRaise: 19, armPlane: 0, armTurn: 10, elbow: 3, pronate: 10 },
      },
      hands: 'flat',
    },
  ],
};
