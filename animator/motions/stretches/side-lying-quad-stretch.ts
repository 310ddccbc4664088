import { lyingOnSide, skinOf, type Motion } from '../../motion';

export const motion: Motion = {
  always: {
    pose: {
      turn: 0,
      lean: 0,
      roll: 0,
      lowerFlex: 0,
      upperFlex: 0,
      hipFlexR: 28,
      kneeR: 42,
      hipOutL: -2,
      hipTurnL: 0,
      armRaiseR: 172,
      armPlaneR: 60,
      elbowR: 10,
    },
    place: { head: { on: skinOf('armR', 'in', 0) } },
  },
  keys: [
    { name: 'on one side', base: lyingOnSide(), pose: { hipFlexL: 26, hipOutL: 0, kneeL: 44 } },
    {
      name: 'knee bending',
      through: true,
      seconds: 1.2,
      pose: { hipFlexL: 34, hipOutL: 2, kneeL: 108, armRaiseL: 18, armPlaneL: -60, armTurnL: 10, elbowL: 20 },
      place: { handL: 'free' },
    },
    {
      name: 'ankle held',
      seconds: 0.9,
      pose: { hipFlexL: 30, kneeL: 146, ankleL: -35, elbowL: 10, shoulderForwardL: -10 },
      place: { handL: { on: skinOf('ankleL', [1, 0, 0.7], 1) } },
      hands: { L: 'clasp' },
    },
    { name: 'thigh eased back', seconds: 1.9, pose: { hipFlexL: -8, kneeL: 153, ankleL: -45, shoulderForwardL: -16 } },
  ],
  view: { around: 22, above: 54 },
};
