import { floor, lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 84, above: 12 },
  always: { place: { knee: { x: 12 } } },
  keys: [
    {
      name: 'lying',
      base: lyingOnBack({ kneesBent: true, feet: 27 }),
      place: { hand: { on: floor, x: 28, points: [0.1, 0, 1] } },
    },
    {
      name: 'arms up',
      through: true,
      seconds: 1.4,
      effort: 0,
      pose: { armRaise: 85, armPlane: 80, armTurn: 10, elbow: 90, wrist: -50, pronate: 165 },
      place: { hand: 'free' },
    },
    {
      name: 'hands by the ears',
      seconds: 1.6,
      pause: 0.3,
      effort: 0,
      pose: { elbow: 142 },
      place: { hand: { on: floor, x: 23, z: -63, points: 'forward' }, elbow: { x: 23 } },
    },
    {
      name: 'bridge',
      seconds: 1.6,
      pause: 0.2,
      pose: { lowerFlex: -16, upperFlex: -6, hipFlex: 8 },
      place: { pelvis: 'free' },
    },
    {
      name: 'wheel',
      seconds: 2.6,
      pose: { lowerFlex: -41, upperFlex: -44, hipFlex: -18, hipTurn: 0, knee: 34, elbow: 0, shrug: 18, neckFlex: -34 },
      place: { upperBack: 'free', head: 'free' },
    },
  ],
};
