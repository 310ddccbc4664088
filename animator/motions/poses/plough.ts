import { floor, type Motion } from '../../motion';
import { palmsPressing, readyToRoll } from '../shared/inversions';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  keys: [
    ...readyToRoll,
    {
      name: 'hips up',
      through: true,
      seconds: 1.9,
      pose: { lean: -186, lowerFlex: 26, upperFlex: 24, neckFlex: 52, hipFlex: 78, knee: 10, shoulderForward: -12 },
      place: { pelvis: 'free', ...palmsPressing },
    },
    {
      name: 'plough',
      seconds: 2.2,
      pose: {
        lean: -204,
        lowerFlex: 27,
        upperFlex: 32,
        neckFlex: 68,
        knee: 1,
        ankle: 8,
        toes: 30,
        shoulderForward: -20,
        elbow: 3,
      },
      place: { toes: { on: floor, x: 6 }, ...palmsPressing },
    },
  ],
  view: { around: 72, above: 12 },
};
