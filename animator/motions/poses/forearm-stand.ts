import { floor, type Motion } from '../../motion';
import { forearmsDown } from '../shared/inversions';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  always: { pose: { shrug: 16, tilt: 0, roll: 0, turn: 0, hipTurn: 0 } },
  keys: [
    {
      name: 'dolphin',
      base: { pose: { y: 82, z: 22, hipFlex: 115, armRaise: 155, armPlane: 90, elbow: 90, pronate: 170, toes: 45 } },
      pose: { lean: 146, lowerFlex: 10, upperFlex: -4, neckFlex: -20, knee: 4, ankle: 15 },
      place: { ...forearmsDown, ball: { on: floor, x: 8, z: -16, points: 'forward' } },
    },
    {
      name: 'leg high',
      seconds: 1.5,
      pose: { lean: 152, lowerFlex: 4, neckFlex: -45, hipFlexL: -8, knee: 3, ankleL: -45, toesL: 0 },
      place: { ballL: 'free' },
    },
    { name: 'ready to spring', seconds: 0.5, pose: { lean: 149, hipFlexL: 2, kneeR: 26 } },
    {
      name: 'split',
      through: true,
      seconds: 1,
      pose: { lean: 182, lowerFlex: -6, upperFlex: -10, hipFlexL: -24, hipFlexR: 68, knee: 4, ankle: -45, toes: 0 },
      place: { ballR: 'free', shoulder: { z: 50 } },
    },
    {
      name: 'forearm stand',
      seconds: 1.5,
      pose: { lean: 186, lowerFlex: -6, upperFlex: -12, neckFlex: -45, hipFlex: 3, hipOut: -2.5, knee: 0 },
    },
  ],
  view: { around: 102, above: 6 },
};
