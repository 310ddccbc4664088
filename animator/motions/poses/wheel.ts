import { floor, lyingOnBack, type Goal, type Motion } from '../../motion';

const overWrist: Goal = { from: 'wrist', x: 0, z: -1 };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 84, above: 12 },
  always: { place: { knee: { x: 12 } } },
  keys: [
    {
      name: 'lying',
      base: lyingOnBack({ kneesBent: true, feet: 25 }),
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
      pose: { shrug: -10 },
      place: { hand: { on: floor, x: 23, z: -69, points: 'forward' }, elbow: overWrist },
    },
    {
      name: 'bridge',
      seconds: 1.6,
      pause: 0.2,
      pose: { lowerFlex: -16, upperFlex: -6, hipFlex: 8, shrug: -10 },
      place: { pelvis: 'free', elbow: overWrist },
    },
    {
      name: 'pressing up',
      through: true,
      seconds: 1.3,
      pose: { lowerFlex: -30, upperFlex: -22, hipTurn: 0, elbow: 76, neckFlex: 22 },
      place: { upperBack: 'free', head: 'free', elbow: overWrist },
    },
    {
      name: 'wheel',
      seconds: 1.5,
      pose: { lowerFlex: -44, upperFlex: -44, hipTurn: 0, elbow: 10, shrug: 14, neckFlex: -34 },
      place: { elbow: { from: 'wrist', z: 0 }, shoulder: { from: 'wrist', z: 4 } },
    },
  ],
};
