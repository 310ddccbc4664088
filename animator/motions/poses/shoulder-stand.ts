import { floor, skinOf, type Motion } from '../../motion';
import { palmsPressing, readyToRoll } from '../shared/inversions';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  keys: [
    ...readyToRoll,
    {
      name: 'knees over the face',
      seconds: 1.8,
      pose: { lean: -196, lowerFlex: 28, upperFlex: 26, neckFlex: 58, hipFlex: 92, knee: 80, shoulderForward: -14 },
      place: { pelvis: 'free', ...palmsPressing },
    },
    {
      name: 'hands on the back',
      seconds: 1.3,
      pose: {
        lean: -194,
        lowerFlex: 20,
        upperFlex: 26,
        hipFlex: 85,
        knee: 80,
        shoulderForward: -20,
        elbow: 115,
        pronate: 10,
        wrist: -55,
      },
      place: { elbow: { on: floor, x: 19 }, hand: { on: skinOf('waist', [0.9, 0, -1], 4) } },
      hands: 'prayer',
    },
    {
      name: 'shoulder stand',
      seconds: 2.2,
      pose: { lean: -180, lowerFlex: 7, upperFlex: 29, neckFlex: 68, hipFlex: 6, hipOut: -2.5, knee: 0, ankle: -40 },
      place: { upperBack: { on: floor, slides: true } },
    },
  ],
  view: { around: 98, above: 8 },
};
