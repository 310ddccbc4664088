import { floor, lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 112, above: 18 },
  always: { pose: { hipOut: -2, hipTurn: 0, knee: 2, ankle: -40 } },
  keys: [
    {
      name: 'lying',
      base: lyingOnBack(),
      place: { hand: { on: floor, x: 23, points: 'forward' }, elbow: { on: floor, slides: true } },
    },
    {
      name: 'chest arched',
      through: true,
      seconds: 2.2,
      pose: { lean: -42, lowerFlex: -24, upperFlex: -26, neckFlex: 12, shoulderForward: -16 },
      place: { upperBack: 'free', head: 'free' },
    },
    {
      name: 'fish',
      seconds: 1.8,
      pose: { lowerFlex: -32, upperFlex: -36, neckFlex: -52, shoulderForward: -18 },
      place: { head: { on: floor } },
    },
  ],
};
