import { floor, mat, sittingOnFloor, skinOf, type Motion } from '../../motion';
import { hipsLevel } from '../shared/floor-stretches';

export const motion: Motion = {
  props: [mat({ at: [0, 32], width: 82 })],
  always: { pose: { ...hipsLevel, kneeR: 3, hipOutR: -2 } },
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor(),
      pose: { lean: -22, lowerFlex: 12, neckFlex: 12, elbow: 12 },
      place: { hand: { on: floor, x: 27, z: -22, points: [1, 0, 0.3] } },
    },
    {
      name: 'foot lifted',
      through: true,
      seconds: 1.1,
      pose: { lean: -20, lowerFlex: 13, ankleL: -20 },
      place: { footL: { x: -3, y: 28, z: 52 } },
    },
    {
      name: 'foot planted',
      seconds: 0.8,
      pose: { lean: -18, lowerFlex: 14 },
      place: { footL: { on: floor, x: -22, z: 38, points: [-0.15, 0, 1] }, kneeL: { x: 0 } },
    },
    {
      name: 'hands rising',
      through: true,
      seconds: 0.7,
      pose: { wrist: 0 },
      place: { hand: { x: 25, y: 38, z: 30, faces: 'in' } },
    },
    {
      name: 'knee held',
      seconds: 0.7,
      pose: { lean: -16, lowerFlex: 16, upperFlex: 6 },
      place: {
        handL: { on: skinOf('shinL', [0.7, 0, 1], -16), points: [-1, 0, 0.5] },
        handR: { on: skinOf('shinL', [-0.5, 0, 1], -7) },
      },
    },
    {
      name: 'knee drawn in',
      seconds: 1.3,
      pose: { lean: -6, lowerFlex: 8, upperFlex: 0, upperTwist: 8, neckFlex: 2 },
      place: { kneeL: { x: -7 } },
    },
  ],
  view: { around: 38, above: 30 },
};
