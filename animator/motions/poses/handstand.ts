import { floor, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  always: { pose: { elbow: 2, tilt: 0, roll: 0, turn: 0 } },
  keys: [
    {
      name: 'hands planted',
      base: { pose: { y: 93, z: 6, hipFlex: 105, armRaise: 135, armPlane: 88, pronate: 155, wrist: -88, toes: 35 } },
      pose: { lean: 124, lowerFlex: 14, neckFlex: -15, knee: 5 },
      place: {
        hand: { on: floor, x: 20, z: 50, points: 'forward' },
        shoulder: { z: 43 },
        ball: { on: floor, x: 8, z: -20, points: 'forward' },
      },
    },
    {
      name: 'leg high',
      seconds: 1.4,
      pose: { lean: 134, lowerFlex: 4, neckFlex: -30, hipFlexL: -5, knee: 4, ankleL: -45, toesL: 0 },
      place: { ballL: 'free', shoulder: { z: 45 } },
    },
    {
      name: 'ready to spring',
      seconds: 0.5,
      pose: { lean: 126, hipFlexL: 4, kneeR: 40 },
      place: { shoulder: { z: 45 } },
    },
    {
      name: 'split',
      through: true,
      seconds: 1.1,
      pose: { lean: 178, lowerFlex: 0, shrug: 10, hipFlexL: -22, hipFlexR: 66, knee: 3, ankle: -45, toes: 0 },
      place: { ballR: 'free', shoulder: { z: 52 } },
    },
    {
      name: 'handstand',
      seconds: 1.5,
      pose: {
        lean: 182,
        upperFlex: -6,
        neckFlex: -32,
        shrug: 14,
        hipFlex: 1,
        hipOut: -2.5,
        hipTurn: 0,
        knee: 0,
        ankle: -55,
      },
    },
  ],
  view: { around: 106, above: 6 },
};
