import { floor, standing, type Motion } from '../../motion';
import { handsOnRightThigh, weightOnRightFoot } from '../shared/standing-stretches';

export const motion: Motion = {
  always: { pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, upperFlex: 0 } },
  keys: [
    { name: 'standing', base: standing({ x: 9, toesOut: 3 }) },
    weightOnRightFoot(),
    {
      name: 'heel ahead',
      seconds: 1.1,
      pose: { lean: 10, kneeL: 2, ankleL: 4, kneeR: 24, armRaise: 18, armPlane: 55, armTurn: -30, elbow: 28 },
      place: { heelL: { on: floor, x: 9, z: 32, points: [0, 0.5, 1] }, pelvis: { x: -5, z: -1 } },
    },
    {
      name: 'hands on the thigh',
      through: true,
      seconds: 1,
      pose: { lean: 28, kneeL: 2, ankleL: 6, neckFlex: -4 },
      place: { ...handsOnRightThigh, pelvis: { x: -5, z: -8 } },
    },
    {
      name: 'tipped forward',
      seconds: 1.4,
      pose: { lean: 48, kneeL: 2, ankleL: 8, neckFlex: -8 },
      place: { ...handsOnRightThigh, pelvis: { x: -5, z: -15 } },
    },
  ],
  view: { around: 92, above: 4 },
};
