import { floor, lyingOnBack, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true, feet: 32 }) },
    {
      name: 'arms up',
      through: true,
      seconds: 1,
      effort: 0,
      pose: { armRaise: 95, armPlane: 85, armTurn: 0, elbow: 70, wrist: -50, pronate: 160 },
      place: { hand: 'free' },
    },
    {
      name: 'hands by the ears',
      seconds: 1.2,
      pause: 0.4,
      effort: 0,
      place: { hand: { on: floor, x: 22, z: -66, points: 'forward' }, elbow: { x: 23 } },
    },
    {
      name: 'bridge',
      seconds: 1.6,
      pause: 0.3,
      pose: { lowerFlex: -22, upperFlex: -12 },
      place: { pelvis: { y: 40 } },
    },
    {
      name: 'wheel',
      seconds: 2.6,
      pose: { lean: -78, lowerFlex: -52, upperFlex: -42, elbow: 8, neckFlex: -15 },
      place: { upperBack: 'free', head: 'free', knee: { x: 12 }, shoulder: { z: -64 } },
    },
  ],
};
