import { skinOf, type Motion } from '../../motion';
import { armsLevel, turningOut } from '../shared/wide-stance';

export const motion: Motion = {
  lit: { obliques: 'R', abductors: 'R' },
  view: { around: -8, above: 8 },
  keys: [
    ...turningOut(100),
    {
      name: 'reaching out',
      through: true,
      seconds: 1.2,
      pose: { ...armsLevel, turn: 8, tilt: 26, roll: 16, lowerSide: 4, knee: 3, armRaiseL: 108, armRaiseR: 78 },
    },
    {
      name: 'hand on shin',
      seconds: 1.7,
      pose: {
        ...{ turn: 0, lean: 3, tilt: 56, roll: 28, lowerSide: 8, upperSide: 5, lowerFlex: 3, knee: 3 },
        ...{ lowerTwist: -8, upperTwist: -24, neckTwist: -35, elbowL: 12, elbowR: 3 },
      },
      place: {
        handL: { on: skinOf('shinL', [-0.5, 0, 1], 3) },
        armR: { points: 'up' },
        handR: { faces: 'forward' },
      },
      hands: { L: 'cup' },
    },
  ],
};
