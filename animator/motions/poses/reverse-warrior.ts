import { skinOf, type Motion } from '../../motion';
import { footTurnedOut, kneeOverAnkle, WARRIOR_WIDTH_CM, warriorTwo } from '../shared/wide-stance';

export const motion: Motion = {
  lit: { adductors: 'both' },
  view: { around: 18, above: 8 },
  keys: [
    { name: 'arms level', base: footTurnedOut(WARRIOR_WIDTH_CM), pose: { knee: 3 } },
    warriorTwo,
    {
      name: 'reaching over',
      seconds: 2.4,
      pose: {
        ...{ turn: 18, lean: 4, tilt: -3, lowerSide: -15, upperSide: -21, kneeR: 2, neckTwist: 62, neckSide: -10 },
        ...{ armRaiseL: 176, armPlaneL: 20, armTurnL: 70, elbowL: 10, pronateL: 90, armTurnR: -50 },
      },
      place: { ...kneeOverAnkle, handR: { on: skinOf('thighR', 'out', 3) }, elbowR: { x: -34 } },
    },
  ],
};
