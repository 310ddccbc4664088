import { standing, type Motion } from '../../motion';

const dangling = { arm: { points: [0.05, -1, -0.08] }, hand: { faces: [-1, 0, -0.7] } } as const;

export const motion: Motion = {
  always: { pose: { elbow: 12 } },
  keys: [
    { name: 'standing', base: standing(), pause: 0.5, pose: { knee: 9, lean: 0 } },
    {
      name: 'chin down',
      through: true,
      seconds: 1,
      pose: { knee: 10, lean: 0, neckFlex: 38, upperFlex: 10 },
      place: { arm: { points: [0.16, -1, 0.06] } },
    },
    {
      name: 'upper back curled',
      through: true,
      seconds: 0.9,
      pose: { knee: 14, lean: 2, neckFlex: 40, upperFlex: 32, lowerFlex: 16, shoulderForward: 10 },
      place: { ...dangling, pelvis: { z: -2 } },
    },
    {
      name: 'lower back curled',
      through: true,
      seconds: 0.9,
      pose: { knee: 18, lean: 20, neckFlex: 32, upperFlex: 35, lowerFlex: 36, shoulderForward: 12 },
      place: { ...dangling, pelvis: { z: -8 } },
    },
    {
      name: 'hands by the shins',
      seconds: 1.3,
      pause: 0.5,
      pose: { knee: 22, lean: 50, neckFlex: 26, upperFlex: 33, lowerFlex: 43, shoulderForward: 12 },
      place: { ...dangling, pelvis: { z: -13 } },
    },
  ],
  view: { around: 105, above: 8 },
};
