import { floor, heading, standing, type Motion } from '../../motion';

export const motion: Motion = {
  lit: { 'lower-back': 'both' },
  view: { around: 104, above: 10 },
  always: { pose: { turn: 0, tilt: 0, roll: 0 } },
  keys: [
    { name: 'standing', base: standing({ x: 9, z: 40, toesOut: 0 }) },
    {
      name: 'weight on the left',
      through: true,
      seconds: 0.55,
      effort: 0,
      pose: { kneeL: 8, kneeR: 36 },
      place: { pelvis: { x: 5 }, ballR: { on: floor } },
    },
    {
      name: 'stepped back',
      seconds: 1.3,
      effort: 0.1,
      pose: { lean: 12, lowerFlex: -8, knee: 3 },
      place: { footR: { on: floor, x: -11, z: -40, points: heading(-30) }, pelvis: { x: 0 } },
    },
    {
      name: 'hinging',
      through: true,
      seconds: 1.25,
      pose: { lean: 66, lowerFlex: 4, knee: 3, armRaise: 62, armPlane: 80, pronate: 130 },
    },
    {
      name: 'pyramid',
      seconds: 1.5,
      pose: { lean: 104, lowerFlex: 12, upperFlex: -3, neckFlex: 4, knee: 3 },
      place: {
        fingertipsL: { on: floor, x: 25, z: 54, points: [0, -0.7, 0.7], thumb: 'in' },
        fingertipsR: { on: floor, x: -13, z: 54, points: [0, -0.7, 0.7], thumb: 'in' },
        head: { x: 6 },
      },
      hands: 'cup',
    },
  ],
};
