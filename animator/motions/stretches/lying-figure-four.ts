import { lyingOnBack, skinOf, type Motion } from '../../motion';
import { shouldersDown } from '../shared/floor-stretches';

const footFlexed = { ankleL: 10, hipTurnL: 62 };

export const motion: Motion = {
  always: { pose: { ...shouldersDown, hipOutR: -3, hipTurnR: 0 } },
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true }) },
    {
      name: 'foot lifted',
      through: true,
      seconds: 0.9,
      pose: { hipFlexL: 100, hipOutL: 16, hipTurnL: 28, kneeL: 82, ankleL: 0 },
      place: { footL: 'free', handL: { x: 30, y: 22, z: -6 } },
    },
    {
      name: 'ankle crossed',
      seconds: 0.8,
      pose: footFlexed,
      place: { ankleL: { on: skinOf('thighR', 'forward', 11) }, handL: { x: 12, y: 32, z: -20, faces: [-1, -0.5, 0] } },
    },
    {
      name: 'legs lifting',
      through: true,
      seconds: 0.9,
      pose: { lean: -94, lowerFlex: 6, hipFlexR: 84, kneeR: 105, pronate: 90 },
      place: {
        footR: 'free',
        handL: { x: 6, y: 32, z: -12, faces: 'right' },
        handR: { x: -25, y: 28, z: -10, faces: 'left' },
      },
    },
    {
      name: 'thigh held',
      seconds: 0.7,
      pose: { lean: -98, lowerFlex: 10, hipFlexR: 98, kneeR: 100, shoulderForward: 14 },
      place: { handL: { on: skinOf('thighR', [1, 0, -0.6], 0) }, handR: { on: skinOf('thighR', [-1, 0, -0.8], 0) } },
    },
    {
      name: 'legs drawn in',
      seconds: 1.3,
      pose: { ankleL: 10, lean: -102, lowerFlex: 14, hipFlexR: 106, kneeR: 108, shoulderForward: 6 },
    },
  ],
  view: { around: 66, above: 28 },
};
