import { floor, sittingOnHeels, type Motion } from '../../motion';

export const motion: Motion = {
  keys: [
    { name: 'on the heels', base: sittingOnHeels({ x: 8 }) },
    {
      name: 'hands off',
      through: true,
      seconds: 0.9,
      pose: { lean: 14, lowerFlex: 6, upperFlex: 6, neckFlex: 8, armTurn: -35, elbow: 58 },
      place: { hand: { x: 21, y: 23, z: -12 }, pelvis: { y: 25 } },
    },
    {
      name: 'folding',
      through: true,
      seconds: 1.1,
      pose: { lean: 36, lowerFlex: 22, upperFlex: 15, neckFlex: 10, armTurn: -25, wrist: 0 },
      place: { hand: { x: 29, y: 12, z: -29 }, pelvis: { y: 26 } },
    },
    {
      name: "child's pose",
      seconds: 1.9,
      pose: {
        lean: 58,
        lowerFlex: 38,
        upperFlex: 24,
        neckFlex: 6,
        knee: 154,
        elbow: 12,
        shoulderForward: 14,
        wrist: 5,
      },
      place: { head: { on: floor }, wrist: { on: floor, x: 26, faces: 'up', points: 'back' } },
    },
  ],
  view: { around: 84, above: 18 },
};
