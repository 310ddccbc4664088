import { floor, sittingOnFloor, skinOf, type Motion } from '../../motion';

export const motion: Motion = {
  lit: { 'lower-back': 'both' },
  view: { around: 60, above: 14 },
  always: {
    pose: { kneeL: 3, hipTurnL: 0, ankleL: 5, tilt: 0, roll: 0, turn: -10 },
    place: { heelL: { on: floor, slides: true, x: 12 } },
  },
  keys: [
    {
      name: 'sole against thigh',
      base: sittingOnFloor(),
      pose: { hipFlexR: 92, hipOutR: 50, hipTurnR: 80, kneeR: 148, ankleR: -15 },
      place: { instepR: { on: floor, x: -4, z: 30 }, handR: { on: skinOf('thighR', [1, 0, 0.4], 10) } },
    },
    {
      name: 'facing the leg',
      through: true,
      seconds: 1.4,
      pose: { lean: 4, lowerFlex: 8, lowerTwist: 6, upperTwist: 12 },
      place: { handL: { x: 26, y: 28, z: 46 }, handR: { x: -3, y: 30, z: 46 } },
    },
    // Without this key, the interpolated hand paths intersect above the shin.
    {
      name: 'hands beside the shin',
      through: true,
      seconds: 1.2,
      pose: { lean: 23, lowerFlex: 15, upperFlex: 5, neckFlex: 7, lowerSide: 7, pronate: 90 },
      place: {
        handL: { x: 27, y: 21, z: 70 },
        handR: { x: -6, y: 21, z: 70 },
        elbowL: { x: 31 },
        elbowR: { x: -16 },
      },
    },
    {
      name: 'folded',
      seconds: 1.4,
      pose: { lean: 38, lowerFlex: 20, upperFlex: 8, neckFlex: 12, lowerTwist: 6, upperTwist: 6, lowerSide: 12 },
      place: {
        handL: { on: skinOf('shinL', 'left', 16) },
        handR: { on: skinOf('shinL', 'right', 16) },
        head: { from: 'kneeL', x: 0 },
        elbowL: { x: 30 },
        elbowR: { x: -12 },
      },
      hands: 'clasp',
    },
  ],
};
