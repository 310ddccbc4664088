import { floor, heading, standing, type Motion } from '../../motion';
import { armsForward, armsOverhead, weightOnLeftFoot } from '../shared/standing-poses';

const facingFront = { turn: -12, tilt: 0, lowerTwist: 4, upperTwist: 8, kneeR: 2 };

export const motion: Motion = {
  lit: { 'hip-flexors': 'R', calves: 'R', 'front-shoulder': 'both' },
  view: { around: -68, above: 8 },
  keys: [
    { name: 'standing', base: standing({ x: 9, z: 45, toesOut: 0 }) },
    weightOnLeftFoot(7),
    {
      name: 'reaching back',
      through: true,
      seconds: 0.6,
      pose: { lean: 18, kneeL: 28, hipFlexR: 4, kneeR: 42, hipTurnR: 15 },
      place: { ballR: 'free' },
    },
    {
      name: 'heel down',
      through: true,
      seconds: 0.9,
      pose: { ...facingFront, lean: 18, lowerFlex: -6 },
      place: { footR: { on: floor, x: -13, z: -62, points: heading(-45) }, kneeL: { x: 9 } },
    },
    {
      name: 'knee bent',
      through: true,
      seconds: 1.1,
      pose: { ...facingFront, ...armsForward, lean: 19, lowerFlex: -12 },
      place: { kneeL: { x: 9, z: 43 } },
      hands: 'prayer',
    },
    {
      name: 'arms overhead',
      seconds: 1.2,
      pose: { ...facingFront, ...armsOverhead, lean: 19, lowerFlex: -13, upperFlex: -8, neckFlex: -4 },
      place: { kneeL: { x: 9, z: 45 } },
    },
  ],
};
