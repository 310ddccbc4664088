import { armsHanging, block, floor, heading, type Motion, type Posture } from '../../motion';
import { armToCeiling, backOfHip } from '../shared/standing-poses';

const support = block({ at: [-4, 58], stand: 'middle' });
const longStride: Posture = {
  pose: { ...armsHanging, lean: 10, lowerFlex: -8, hipFlexL: 40, hipFlexR: -20 },
  place: {
    footL: { on: floor, x: 11, z: 42, points: 'forward' },
    footR: { on: floor, x: -11, z: -42, points: heading(-35) },
  },
};

export const motion: Motion = {
  props: [support],
  range: 'advanced',
  lit: { obliques: 'both', 'upper-back': 'both' },
  view: { around: 78, above: 10 },
  always: { pose: { knee: 3 } },
  keys: [
    {
      name: 'long stride',
      base: longStride,
      pose: { armRaiseL: 45, armPlaneL: -55 },
      place: { handL: backOfHip, pelvis: { x: 0 } },
    },
    {
      name: 'hinging',
      through: true,
      seconds: 1.4,
      pose: { lean: 62, lowerFlex: 0, upperTwist: 8, elbowR: 18 },
      place: { handR: { x: -8, z: 56, faces: [0, -1, -0.3] }, pelvis: { x: 0 } },
      hands: { R: 'flat' },
    },
    {
      name: 'hand on block',
      seconds: 1,
      pose: { lean: 84, lowerFlex: 5, turn: 0, lowerTwist: 8, upperTwist: 26, elbowR: 14 },
      place: { handR: { on: support.top, x: -4, z: 58, points: 'forward' }, pelvis: { x: 0 } },
    },
    {
      name: 'arm up',
      seconds: 2.1,
      pose: { roll: 12, lowerFlex: 3, lowerTwist: 17, upperTwist: 52, neckTwist: 30, elbowR: 10, ...armToCeiling },
      place: { pelvis: { x: 0 }, armL: { points: 'up' }, handL: 'free' },
      hands: { L: 'prayer' },
    },
  ],
};
