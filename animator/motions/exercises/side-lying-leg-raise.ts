import { floor, lyingOnSide, skinOf, type Motion } from '../../motion';

const pillow = { armRaiseR: 170, armPlaneR: 65, armTurnR: -16, elbowR: 5, pronateR: 30 };

export const motion: Motion = {
  mat: true,
  lit: 'L',
  always: {
    pose: {
      turn: 0,
      lean: 0,
      roll: 0,
      hipFlexL: -4,
      kneeL: 2,
      hipTurnL: 0,
      ankleL: 0,
      hipFlexR: 35,
      hipOutR: -8,
      kneeR: 80,
      ...pillow,
    },
  },
  keys: [
    {
      name: 'leg low',
      base: lyingOnSide(),
      pose: { hipOutL: -5 },
      place: { handL: { on: floor, x: -44, z: 30, points: [-1, 0, 0.4] }, head: { on: skinOf('armR', 'forward') } },
    },
    { name: 'leg raised', pause: 0.3, pose: { hipOutL: 42 } },
  ],
  formView: { around: -8, above: 20 },
  view: { around: -150, above: 45, focus: ['pelvis', 'lumbar2', 'thighL', 'footL'] },
};
