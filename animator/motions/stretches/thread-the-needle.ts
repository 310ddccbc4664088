import { allFours, floor, mat, type Motion } from '../../motion';

export const motion: Motion = {
  props: [mat({ at: [-14, 0], width: 100 })],
  keys: [
    { name: 'all fours', base: allFours({ hands: 58 }) },
    {
      name: 'hand passing under',
      through: true,
      seconds: 1.4,
      pose: { turn: 0, tilt: 0, lean: 90, lowerTwist: -4, upperTwist: -18, neckTwist: -15, wristL: 0, elbowL: 70 },
      place: { wristL: { x: -4, y: 9, z: 38, faces: 'up', points: 'right' }, pelvis: { x: 0, z: 0 } },
    },
    {
      name: 'shoulder down',
      seconds: 2.4,
      pose: {
        turn: 4,
        tilt: 4,
        lean: 116,
        roll: -10,
        lowerFlex: 4,
        upperFlex: 4,
        lowerTwist: -12,
        upperTwist: -43,
        elbowL: 6,
        wristL: 0,
        shoulderForwardL: 16,
      },
      place: {
        shoulderL: { on: floor },
        head: { on: floor, faces: [-1, -0.15, 0] },
        wristL: { on: floor, z: 38, faces: 'up', points: 'right' },
        pelvis: { x: 0, z: 0 },
      },
    },
  ],
  view: { around: 42, above: 36 },
};
