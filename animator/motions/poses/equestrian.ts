import { floor, standing, type Motion } from '../../motion';

export const motion: Motion = {
  lit: { 'hip-flexors': 'R', quads: 'R' },
  view: { around: -76, above: 4 },
  always: {
    pose: { turn: 0, tilt: 0, roll: 0, elbow: 10 },
    place: { hand: { faces: [-0.35, -0.55, -1] } },
    hands: 'cup',
  },
  keys: [
    {
      name: 'forward fold',
      base: standing({ x: 10, z: 40, toesOut: 0 }),
      pose: { lean: 84, lowerFlex: 22, upperFlex: 12, knee: 42, armRaise: 110, armPlane: 85 },
      place: { fingertips: { on: floor, x: 27, z: 47 }, pelvis: { z: 22 } },
    },
    {
      name: 'heel lifting',
      through: true,
      seconds: 0.5,
      pose: { kneeR: 58 },
      place: { ballR: { on: floor }, pelvis: { x: 3, z: 22 } },
    },
    {
      name: 'leg reaching back',
      through: true,
      seconds: 0.95,
      pose: { lean: 82, lowerFlex: 14, upperFlex: 6, kneeL: 52, hipFlexR: 98, kneeR: 98, ankleR: 10 },
      place: { ballR: 'free', pelvis: { x: 3 } },
    },
    {
      name: 'toes down',
      seconds: 1.1,
      pose: { lowerFlex: 4, upperFlex: 2, kneeR: 25, ankleR: 22 },
      place: {
        ballR: { on: floor, x: -9, z: -78, points: 'forward' },
        chest: { x: 1 },
        kneeL: { x: 12, z: 40 },
        pelvis: { x: 0, y: 54 },
      },
    },
    {
      name: 'knee down',
      through: true,
      seconds: 1.1,
      pose: { lowerFlex: 8, upperFlex: 2 },
      place: { kneeR: { on: floor, x: -9 }, chest: { x: 1 }, kneeL: { x: 13, z: 43 }, pelvis: { x: 0, y: 35 } },
    },
    {
      name: 'looking ahead',
      seconds: 0.95,
      pose: { lowerFlex: 0, upperFlex: -16, neckFlex: -26, shrug: -8 },
      place: { chest: { x: 1 }, kneeL: { x: 13, z: 45 }, pelvis: { x: 0, y: 31 } },
    },
  ],
};
