import { skinOf, type Motion } from '../../motion';
import { armsForward, feetTogether, weightOnLeftFoot } from '../shared/standing-poses';

export const motion: Motion = {
  range: 'advanced',
  lit: { quads: 'R', 'hip-flexors': 'R', 'front-shoulder': 'R', 'lower-back': 'both' },
  view: { around: -75, above: 4 },
  keys: [
    { name: 'standing', base: feetTogether() },
    weightOnLeftFoot(),
    {
      name: 'heel rising',
      through: true,
      seconds: 0.85,
      pose: {
        hipFlexR: 16,
        kneeR: 85,
        ankleR: -15,
        armRaise: 22,
        armPlaneL: 70,
        armRaiseR: 36,
        armPlaneR: -45,
        armTurn: 0,
      },
      place: { ballR: 'free' },
    },
    {
      name: 'ankle held',
      seconds: 1.1,
      pose: {
        ...{ lean: 14, lowerFlex: -10, tilt: 0, kneeL: 3, hipFlexR: -8, hipOutR: 3, kneeR: 140, ankleR: -45 },
        ...{ ...armsForward, armRaiseR: 32, armPlaneR: -85 },
      },
      place: { handR: { on: skinOf('ankleR', 'out') } },
      hands: { L: 'prayer', R: 'clasp' },
    },
    {
      name: 'foot pressed back',
      seconds: 2.1,
      pose: {
        ...{ lean: 72, turn: 0, tilt: 0, roll: -10, lowerFlex: -28, upperFlex: -20, neckFlex: -34 },
        ...{ kneeL: 3, hipFlexR: -32, hipOutR: 2, elbowR: 3, shoulderForwardR: -18, elbowL: 2 },
      },
      place: { armL: { points: [0, 0.55, 1] }, handL: { faces: [0, -1, 0.55] } },
    },
  ],
};
