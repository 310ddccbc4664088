import { floor, standing, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 102, above: 6 },
  keys: [
    { name: 'standing', base: standing({ x: 10, toesOut: 0 }), pose: { knee: 8 } },
    {
      name: 'hinging',
      through: true,
      seconds: 1.8,
      pose: { lean: 68, lowerFlex: 6, knee: 16, armRaise: 66, armPlane: 80, pronate: 130 },
    },
    {
      name: 'folded',
      seconds: 2.2,
      pose: { lean: 104, lowerFlex: 26, upperFlex: 16, neckFlex: 24, knee: 18 },
      place: {
        fingertips: { on: floor, x: 25, z: 19, points: [0, -0.7, 0.7], thumb: 'in' },
        elbow: { x: 24 },
        pelvis: { z: -10 },
      },
      hands: 'cup',
    },
  ],
};
