import { skinOf, standing, type Motion } from '../../motion';

const backOfThePelvis = { on: skinOf('pelvis', [1, 0, -1.1], 3), points: [0.5, -1, 0.3] } as const;

export const motion: Motion = {
  always: { pose: { knee: 2 } },
  keys: [
    { name: 'standing', base: standing({ x: 13 }) },
    {
      name: 'reaching back',
      through: true,
      seconds: 0.8,
      pose: { armRaise: 42, armPlane: -60, armTurn: -25, elbow: 50, pronate: 40 },
    },
    {
      name: 'palms on the pelvis',
      seconds: 0.8,
      pose: { lean: 0, lowerFlex: 0, upperFlex: 0, shoulderForward: -18 },
      place: { hand: backOfThePelvis },
      hands: 'cup',
    },
    {
      name: 'leaning back',
      seconds: 1.9,
      pose: { lean: -6, lowerFlex: -14, upperFlex: -11, neckFlex: 10, chinTuck: 6, shoulderForward: -18 },
      place: { pelvis: { z: 13 } },
    },
  ],
  view: { around: 76, above: 6 },
};
