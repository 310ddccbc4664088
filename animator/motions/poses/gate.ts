import { floor, heading, kneeling, skinOf, type Motion } from '../../motion';
import { armsLevel } from '../shared/wide-stance';

export const motion: Motion = {
  lit: { obliques: 'R', lats: 'R' },
  view: { around: -8, above: 10 },
  keys: [
    { name: 'kneeling', base: kneeling({ x: 9 }) },
    {
      name: 'knee out',
      through: true,
      seconds: 1.1,
      effort: 0.1,
      pose: {
        ...{ tilt: -14, lowerSide: 12, armRaise: 50, armTurn: -6 },
        ...{ hipFlexL: 48, hipOutL: 54, hipTurnL: 14, kneeL: 104, ankleL: -38 },
      },
      place: { kneeL: 'free', instepL: 'free', pelvis: { x: -12 } },
    },
    {
      name: 'leg long',
      seconds: 1.2,
      effort: 0.3,
      pose: { ...armsLevel, turn: 8, lean: 5, tilt: 0, lowerSide: 0, lowerFlex: -4, upperTwist: -8, kneeL: 3 },
      place: { footL: { on: floor, x: 83, z: 10, points: heading(75) } },
      hands: 'prayer',
    },
    {
      name: 'reaching over',
      seconds: 2.2,
      pose: {
        ...{ turn: 0, lean: 6, tilt: 16, roll: 16, lowerSide: 17, upperSide: 20, lowerTwist: -6, upperTwist: -14 },
        ...{ kneeL: 3, neckTwist: -20, armRaiseR: 176, armPlaneR: 20, armTurnR: 70, elbowR: 14, elbowL: 10 },
      },
      place: { handL: { on: skinOf('shinL', 'forward', -2) } },
    },
  ],
};
