import { type Motion } from '../../motion';
import { tableTop } from '../shared/face-down';

export const motion: Motion = {
  view: { around: 82, above: 14 },
  keys: [
    tableTop,
    {
      name: 'cow',
      seconds: 2.8,
      pose: { lean: 108, lowerFlex: -28, upperFlex: -20, neckFlex: -42, shoulderForward: -6, shrug: -5, elbow: 4 },
    },
  ],
};
