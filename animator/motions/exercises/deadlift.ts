import { barbell, standing, type Motion } from '../../motion';

const bar = barbell();

export const motion: Motion = {
  props: [bar],
  always: { pose: { elbow: 2, lowerFlex: 0, upperFlex: 0 }, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'on the floor',
      base: standing({ x: 12, toesOut: 10 }),
      effort: 0.3,
      pose: { lean: 68, knee: 74, neckFlex: -12 },
      place: { hand: { x: 26, y: bar.floorHeight, z: 9.5 }, shoulder: { z: 14 } },
    },
    {
      name: 'at the knees',
      through: true,
      seconds: 0.8,
      effort: 1,
      pose: { lean: 56, knee: 30 },
      place: { hand: { y: 51, z: 9.5 }, shoulder: { z: 15 } },
    },
    {
      name: 'standing',
      seconds: 0.9,
      effort: 0.9,
      pose: { lean: 0, knee: 1, neckFlex: 0, shoulderForward: -4 },
      place: { hand: { z: 14 }, pelvis: { z: 2 } },
    },
  ],
  braced: true,
};
