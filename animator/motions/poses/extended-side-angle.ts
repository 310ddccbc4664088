import { skinOf, type Motion, type Places } from '../../motion';
import { footTurnedOut, kneeOverAnkle, WARRIOR_WIDTH_CM, warriorTwo } from '../shared/wide-stance';

const leaningOut = { turn: 0, lean: 4, tilt: 35, roll: 26, lowerSide: 9, upperSide: 5, kneeR: 2 };
const forearmOnThigh: Places = {
  ...kneeOverAnkle,
  forearmL: { on: skinOf('thighL', 'forward', 9), points: [-0.15, -0.05, 1] },
};

export const motion: Motion = {
  lit: { obliques: 'R', lats: 'R', adductors: 'both' },
  view: { around: -8, above: 12 },
  keys: [
    { name: 'arms level', base: footTurnedOut(WARRIOR_WIDTH_CM), pose: { knee: 3 } },
    { ...warriorTwo, seconds: 1.3 },
    {
      name: 'forearm on thigh',
      through: true,
      seconds: 1.6,
      pose: { ...leaningOut, neckTwist: 15, armRaiseR: 120, armPlaneR: 10, armTurnR: 40 },
      place: forearmOnThigh,
      hands: { L: 'relaxed' },
    },
    {
      name: 'arm over ear',
      seconds: 1.5,
      pose: {
        ...{ ...leaningOut, lowerTwist: -8, upperTwist: -26, neckTwist: -30 },
        ...{ armRaiseR: 176, armPlaneR: 30, armTurnR: 60 },
      },
      place: { ...forearmOnThigh, handR: { faces: [0.72, -0.7, 0] } },
    },
  ],
};
