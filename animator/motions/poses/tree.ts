import { skinOf, type Motion } from '../../motion';
import { feetTogether, palmsPressed, weightOnLeftFoot } from '../shared/standing-poses';

const hipsLevel = {
  tilt: -2,
  turn: -6,
  lean: 4,
  lowerFlex: -4,
  lowerSide: -2,
  upperTwist: 6,
  kneeL: 3,
  ankleSideR: -18,
};

export const motion: Motion = {
  lit: { adductors: 'R', abs: 'both' },
  view: { around: 14, above: 6 },
  keys: [
    { name: 'standing', base: feetTogether() },
    weightOnLeftFoot(),
    {
      name: 'knee turned out',
      through: true,
      seconds: 1.2,
      pose: {
        kneeL: 3,
        tilt: -2,
        hipFlexR: 52,
        hipOutR: 48,
        hipTurnR: 22,
        kneeR: 128,
        armRaise: 24,
        armPlane: 20,
        armTurn: 0,
        elbow: 68,
      },
      place: { ballR: 'free' },
    },
    {
      name: 'sole on thigh',
      through: true,
      seconds: 1.1,
      pose: hipsLevel,
      place: {
        footR: { on: skinOf('thighL', 'in', -3), points: [0.2, -1, 0.2] },
        hand: { rides: 'chest', x: 20, y: -13, z: 30, faces: 'in' },
      },
      hands: 'prayer',
    },
    { name: 'palms together', seconds: 1.3, pose: { ...hipsLevel, wrist: -74 }, place: palmsPressed },
  ],
};
