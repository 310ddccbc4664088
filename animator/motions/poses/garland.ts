import { skinOf, standing, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 56, above: 14 },
  keys: [
    { name: 'standing', base: standing({ x: 19, toesOut: 32 }) },
    {
      name: 'half way down',
      through: true,
      seconds: 1.4,
      pose: { lean: 32, knee: 85 },
      place: { knee: { x: 30 }, hand: { rides: 'chest', x: 11, y: -8, z: 36, faces: 'in' } },
      hands: 'prayer',
    },
    {
      name: 'squatting',
      through: true,
      seconds: 1.5,
      pose: { lean: 20, lowerFlex: 16, upperFlex: 8, neckFlex: -15, knee: 148 },
      place: { knee: { x: 35 }, hand: { rides: 'chest', x: 1, y: 2, z: 30, faces: 'in', points: [0, 1, 0.9] } },
    },
    {
      name: 'chest lifted',
      seconds: 1.3,
      pose: { lean: 14, lowerFlex: 14, upperFlex: -8, neckFlex: -20, knee: 156 },
      place: {
        knee: { x: 35 },
        elbow: { on: skinOf('knee', 'in', -4) },
        hand: { x: 0, faces: 'in', points: [0, 1, 0.4] },
      },
    },
  ],
};
