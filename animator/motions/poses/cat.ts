import { type Motion } from '../../motion';
import { tableTop } from '../shared/face-down';

export const motion: Motion = {
  view: { around: 84, above: 20 },
  keys: [
    tableTop,
    {
      name: 'cat',
      seconds: 2.8,
      pose: { lowerFlex: 30, upperFlex: 34, neckFlex: 34, shoulderForward: 16, elbow: 4 },
      place: { pelvis: { z: -1 } },
    },
  ],
};
