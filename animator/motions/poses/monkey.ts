import { armsHanging, floor, type Motion } from '../../motion';

const split = { lean: 38, hipFlexL: 126, hipFlexR: -46, kneeL: 2, kneeR: 2, ankleL: -25, ankleR: -62 };
const upright = { ...split, lowerFlex: -28, upperFlex: -12, neckFlex: 0, elbow: 4, pronate: 90, wrist: 0 };
const down = { x: 0, y: 11.5, z: 0 };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  lit: { 'hip-flexors': 'R', quads: 'R', adductors: 'both' },
  always: { pose: { turn: 0, tilt: 0, roll: 0, hipOut: 0, hipTurn: 0 } },
  keys: [
    {
      name: 'low lunge',
      base: { pose: { ...armsHanging, y: 42, z: -14, hipFlexL: 115, hipFlexR: -18, kneeR: 55, ankleR: -65 } },
      pose: { lean: 18, lowerFlex: -10, kneeL: 92 },
      place: {
        heelL: { on: floor, slides: true, x: 9, z: 31, faces: 'down' },
        kneeR: { on: floor, slides: true, x: -9, z: -40 },
        instepR: { on: floor, slides: true },
      },
    },
    {
      name: 'front leg straight',
      seconds: 1.7,
      pose: {
        lean: 68,
        lowerFlex: 12,
        kneeL: 4,
        ankleL: 0,
        neckFlex: -12,
        armRaise: 80,
        armPlane: 80,
        elbow: 4,
        pronate: 150,
      },
      place: {
        kneeR: { on: floor, slides: true, z: -40 },
        pelvis: { x: 0, z: -26 },
        hand: { on: floor, x: 25, z: 28, points: 'forward' },
      },
    },
    {
      name: 'thighs down',
      seconds: 2.4,
      pause: 0.2,
      pose: { ...split, lean: 40, lowerFlex: -12, upperFlex: -4, neckFlex: -8 },
      place: { pelvis: down, kneeR: 'free', thighR: { on: floor, slides: true } },
    },
    {
      name: 'arms forward',
      through: true,
      seconds: 1,
      pose: { ...upright, lowerFlex: -24, armRaise: 90, armPlane: 80 },
      place: { hand: 'free', pelvis: down },
      hands: 'prayer',
    },
    {
      name: 'monkey',
      seconds: 1,
      pose: { ...upright, armRaise: 170, armPlane: 75 },
      place: { hand: { faces: 'in' }, pelvis: down },
    },
  ],
  view: { around: 66, above: 8 },
};
