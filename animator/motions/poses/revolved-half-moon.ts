import { block, floor, type Motion } from '../../motion';
import { armToCeiling, backOfHip, feetTogether } from '../shared/standing-poses';

const support = block({ at: [-4, 48] });
const legLevel = { kneeL: 3, hipFlexR: -4, hipOutR: 2, hipTurnR: 0, kneeR: 2, ankleR: 0 };

export const motion: Motion = {
  props: [support],
  range: 'advanced',
  lit: { obliques: 'both', 'upper-back': 'both' },
  view: { around: 88, above: 10 },
  always: { pose: { turn: 0, elbowR: 13 } },
  keys: [
    {
      name: 'half fold',
      base: feetTogether(),
      pose: {
        lean: 90,
        lowerFlex: 10,
        upperTwist: 12,
        knee: 10,
        armRaiseL: 45,
        armPlaneL: -55,
        armRaiseR: 95,
        armPlaneR: 85,
      },
      place: {
        handL: backOfHip,
        handR: { on: support.top, x: -4, z: 50, points: 'forward' },
        pelvis: { x: 0, z: -12 },
      },
    },
    {
      name: 'heel lifting',
      through: true,
      seconds: 0.6,
      pose: { kneeL: 10, kneeR: 38 },
      place: { ballR: { on: floor }, pelvis: { x: 4, z: -11 } },
    },
    {
      name: 'foot lifting',
      through: true,
      seconds: 0.8,
      pose: { upperTwist: 16, kneeL: 8, hipFlexR: 90, hipOutR: 6, kneeR: 64, ankleR: 8 },
      place: { ballR: 'free', pelvis: { x: 5, z: -9 } },
    },
    {
      name: 'leg level',
      through: true,
      seconds: 1.3,
      pose: { ...legLevel, lowerFlex: 4, upperTwist: 26 },
      place: { pelvis: { z: -7 } },
    },
    {
      name: 'arm up',
      seconds: 1.9,
      pose: { ...legLevel, ...armToCeiling, roll: 6, lowerFlex: 0, lowerTwist: 19, upperTwist: 56, neckTwist: 20 },
      place: { handL: 'free' },
      hands: { L: 'prayer' },
    },
  ],
};
