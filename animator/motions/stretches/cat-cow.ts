import { allFours, type Motion } from '../../motion';

export const motion: Motion = {
  always: { pose: { elbow: 4 }, place: { thigh: { points: 'down' } } },
  keys: [
    {
      name: 'back dipped',
      base: allFours({ hands: 52 }),
      pause: 0.4,
      effort: 0.3,
      breath: { chest: 0.6, belly: 0.5 },
      pose: { lean: 104, lowerFlex: -26, upperFlex: -16, neckFlex: -24, shoulderForward: -4 },
    },
    {
      name: 'back rounded',
      seconds: 2.8,
      pause: 0.4,
      effort: 1,
      breath: { chest: 0, belly: -0.5 },
      pose: { lean: 48, lowerFlex: 32, upperFlex: 30, neckFlex: 32, shoulderForward: 16 },
    },
  ],
  view: { around: 86, above: 22 },
};
