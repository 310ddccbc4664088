import { block, floor, type Motion } from '../../motion';
import { armToCeiling, backOfHip, feetTogether } from '../shared/standing-poses';

const support = block({ at: [-5, 51] });
const legLevel = { thighR: { points: 'back', faces: 'down' }, pelvis: { z: -7 } } as const;

export const motion: Motion = {
  props: [support],
  range: 'advanced',
  lit: { obliques: 'both', 'upper-back': 'both' },
  view: { around: 88, above: 10 },
  keys: [
    {
      name: 'leaning forward',
      base: feetTogether(),
      pose: { lean: 50, knee: 10, armRaiseL: 45, armPlaneL: -55, armRaiseR: 80, armPlaneR: 85, pronateR: 150 },
      place: { handL: backOfHip, handR: { x: -12, z: 52, faces: [0, -1, -0.6] } },
    },
    {
      name: 'hand on block',
      seconds: 1.3,
      pose: { lean: 90, lowerFlex: 12, upperFlex: 4, kneeL: 12, kneeR: 35, upperTwist: 14, elbowR: 14 },
      place: {
        handR: { on: support.top, x: -5, z: 50, points: 'forward' },
        ballR: { on: floor },
        pelvis: { x: 4, z: -12 },
      },
    },
    {
      name: 'foot lifting',
      through: true,
      seconds: 0.55,
      pose: { upperTwist: 16, kneeL: 8, hipFlexR: 85, hipOutR: 6, kneeR: 45, ankleR: 8, elbowR: 14 },
      place: { ballR: 'free' },
    },
    {
      name: 'leg level',
      through: true,
      seconds: 1.1,
      pose: { turn: 0, roll: 0, lowerFlex: 4, upperFlex: 0, upperTwist: 26, kneeL: 5, kneeR: 2, elbowR: 14 },
      place: legLevel,
    },
    {
      name: 'arm up',
      seconds: 1.7,
      pose: {
        ...armToCeiling,
        ...{ hipFlexR: -3, hipOutR: 0, ankleL: 0, ankleR: 0 },
        ...{ roll: 6, lowerFlex: 0, lowerTwist: 19, upperTwist: 56, neckTwist: 20, knee: 3, elbowR: 12 },
      },
      place: { handL: 'free' },
      hands: { L: 'prayer' },
    },
  ],
};
