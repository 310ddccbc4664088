import { skinOf, type Motion, type Places } from '../../motion';
import { feetTogether } from '../shared/standing-poses';

const hipsWrapped = {
  turn: 10,
  tilt: 0,
  roll: 0,
  lowerTwist: -5,
  upperTwist: -9,
  ankleR: -60,
  ankleSideR: 10,
  shinTurnR: 16,
};
const footByCalf: Places = {
  kneeL: { x: 5 },
  kneeR: { from: 'kneeL', x: 8, y: 15 },
  ankleR: { from: 'shinL', x: 8, z: -9 },
};

export const motion: Motion = {
  range: 'advanced',
  lit: { 'upper-back': 'both', 'rear-shoulder': 'both' },
  view: { around: 66, above: 8 },
  keys: [
    { name: 'knees bent', base: feetTogether(), pose: { lean: 16, knee: 42 } },
    {
      name: 'knee lifted',
      through: true,
      seconds: 1,
      pose: {
        lean: 16,
        kneeL: 46,
        hipFlexR: 88,
        hipOutR: -8,
        kneeR: 78,
        ankleR: -25,
        armRaise: 60,
        armPlane: 30,
        armTurn: 0,
      },
      place: { footR: 'free' },
    },
    {
      name: 'thighs crossed',
      through: true,
      seconds: 1,
      pose: {
        ...{ ...hipsWrapped, lean: 20, kneeL: 54, hipFlexR: 92, hipOutR: -26, hipTurnR: 8, kneeR: 66 },
        ...{ armRaiseL: 115, armRaiseR: 80, armPlane: 90, armTurn: -10, elbow: 30, pronate: 90 },
      },
      hands: 'prayer',
    },
    {
      name: 'elbows crossed',
      through: true,
      seconds: 1,
      pose: {
        ...{ ...hipsWrapped, lean: 22, kneeL: 58, shoulderForward: 28 },
        ...{ armRaiseL: 104, armRaiseR: 80, armPlane: 135, armTurn: -48, elbowL: 75, elbowR: 50 },
      },
      place: footByCalf,
    },
    {
      name: 'sitting low',
      seconds: 1.6,
      pose: {
        ...hipsWrapped,
        lean: 38,
        lowerFlex: -12,
        upperFlex: -6,
        neckFlex: -14,
        kneeL: 85,
        shoulderForward: 31,
      },
      place: {
        kneeL: { x: 5 },
        hipR: { from: 'hipL', y: 0 },
        kneeR: { from: 'kneeL', x: 6, y: 20 },
        instepR: { on: skinOf('shinL', [1, 0, -0.6], 6) },
        head: { x: 6 },
        pelvis: { z: -12 },
        elbowL: { rides: 'chest', x: -5, y: 17 },
        elbowR: { rides: 'chest', x: 4, y: 9 },
        handL: { rides: 'chest', x: -4, faces: 'right', points: 'up' },
        handR: { from: 'handL', x: 4.5, y: -7, z: 0, faces: 'left', points: 'up' },
      },
    },
  ],
};
