import { floor, standing, type Motion } from '../../motion';
import { armsForward, armsOverhead, weightOnLeftFoot } from '../shared/standing-poses';

const hipsSquare = { turn: 0, tilt: 0 };

export const motion: Motion = {
  lit: { 'hip-flexors': 'R', calves: 'R' },
  view: { around: -68, above: 8 },
  keys: [
    { name: 'standing', base: standing({ x: 9, z: 45, toesOut: 0 }) },
    weightOnLeftFoot(7),
    {
      name: 'reaching back',
      through: true,
      seconds: 0.75,
      pose: { lean: 22, kneeL: 30, hipFlexR: 18, kneeR: 54 },
      place: { ballR: 'free' },
    },
    {
      name: 'long step',
      through: true,
      seconds: 0.9,
      pose: { ...hipsSquare, lean: 26, lowerFlex: -6, kneeR: 14, armRaise: 20, armPlane: 60, armTurn: -8 },
      place: { ballR: { on: floor, x: -9, z: -57, points: 'forward' }, kneeL: { x: 9, z: 39 } },
    },
    {
      name: 'knee bent',
      through: true,
      seconds: 1,
      pose: { ...hipsSquare, ...armsForward, lean: 22, lowerFlex: -12, kneeR: 8 },
      place: { kneeL: { x: 9, z: 44 } },
      hands: 'prayer',
    },
    {
      name: 'arms overhead',
      seconds: 1.3,
      pose: { ...hipsSquare, ...armsOverhead, lean: 20, lowerFlex: -15, upperFlex: -8, kneeR: 5 },
      place: { kneeL: { x: 9, z: 45 } },
    },
  ],
};
