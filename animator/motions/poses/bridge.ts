import { floor, lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 96, above: 8 },
  always: { place: { knee: { x: 11 }, hand: { on: floor, slides: true, x: 23, points: 'forward' } } },
  keys: [
    {
      name: 'lying',
      base: lyingOnBack({ kneesBent: true, feet: 35 }),
    },
    {
      name: 'hips lifting',
      through: true,
      seconds: 1.7,
      pose: { hipFlex: 12, lowerFlex: 4, upperFlex: 4, elbow: 6 },
      place: { pelvis: 'free' },
    },
    {
      name: 'bridge',
      seconds: 1.8,
      pose: { hipFlex: -12, lowerFlex: -20, upperFlex: -6, neckFlex: 56, shoulderForward: -18, elbow: 5 },
    },
  ],
};
