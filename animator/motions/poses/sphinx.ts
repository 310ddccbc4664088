import { floor, lyingOnFront, type Motion, type Places } from '../../motion';
import { createLegsFlatPosture, longMat } from '../shared/face-down';

const forearmsParallel: Places = {
  hand: { on: floor, slides: true, x: 17, z: 74, points: 'forward' },
  elbow: { y: 5.2, x: 21.5 },
};

export const motion: Motion = {
  props: [longMat],
  view: { around: 68, above: 10 },
  always: createLegsFlatPosture(0),
  keys: [
    {
      name: 'face down',
      base: lyingOnFront(),
      pose: { armRaise: 100, armPlane: 18, armTurn: 65, pronate: 110, upperFlex: -2, neckFlex: -5 },
      place: { hand: { on: floor, slides: true, x: 26, z: 81, points: [-0.5, 0, 1] }, elbow: { y: 5.2 } },
    },
    {
      name: 'elbows drawing in',
      through: true,
      seconds: 1.4,
      pose: { lean: 84, lowerFlex: -16, upperFlex: -6, neckFlex: -8 },
      place: {
        chest: 'free',
        hand: { on: floor, slides: true, x: 23, z: 77, points: [-0.35, 0, 1] },
        elbow: { y: 5.2, x: 36 },
      },
    },
    {
      name: 'on the forearms',
      through: true,
      seconds: 1.1,
      pose: { lean: 80, lowerFlex: -26, upperFlex: -8, neckFlex: -12 },
      place: forearmsParallel,
    },
    {
      name: 'sphinx',
      seconds: 1.3,
      pose: { lowerFlex: -25, upperFlex: -20, neckFlex: -28, shrug: -6 },
      place: forearmsParallel,
    },
  ],
};
