import { kneeling, type Motion } from '../../motion';
import { forearmsDown } from '../shared/inversions';

export const motion: Motion = {
  always: { pose: { hipTurn: 0 } },
  keys: [
    {
      name: 'forearms down',
      base: kneeling({ tucked: true }),
      pose: { lean: 106, neckFlex: -8, armRaise: 104, armPlane: 90, elbow: 88, pronate: 170 },
      place: forearmsDown,
    },
    {
      name: 'hips up',
      through: true,
      seconds: 1.8,
      pose: { lean: 130, lowerFlex: 0, upperFlex: 0, neckFlex: -8, shrug: 8, knee: 48, ankle: 28 },
      place: { knee: 'free' },
    },
    {
      name: 'dolphin',
      seconds: 1.6,
      pose: { lean: 140, lowerFlex: 0, upperFlex: -4, neckFlex: -2, shrug: 14, elbow: 71, knee: 3, ankle: 24 },
    },
  ],
  view: { around: 100, above: 8 },
};
