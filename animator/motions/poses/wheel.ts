import { floor, lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 96, above: 14 },
  always: { place: { knee: { x: 12 } } },
  keys: [
    {
      name: 'lying',
      base: lyingOnBack({ kneesBent: true, feet: 29 }),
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
      seconds: 1.3,
      pause: 0.3,
      effort: 0,
      pose: { elbow: 142 },
      place: { hand: { on: floor, x: 24, z: -67, points: 'forward' }, elbow: { x: 23 } },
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
      pose: { lowerFlex: -46, upperFlex: -44, hipFlex: -26, knee: 36, elbow: 6, shrug: 18, neckFlex: -34 },
      place: { upperBack: 'free', head: 'free', shoulder: { z: -68 } },
    },
  ],
};
