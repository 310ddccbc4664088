import { standing, type Motion } from '../../motion';
import { handsOnRightThigh } from '../shared/standing-stretches';

export const motion: Motion = {
  always: { pose: { tilt: 0, lowerFlex: 0, upperFlex: 0, kneeL: 2 } },
  keys: [
    { name: 'feet wide', base: standing({ x: 46, toesOut: 10 }), pose: { kneeR: 2, armRaise: 17 } },
    {
      name: 'shifting across',
      through: true,
      seconds: 1.3,
      pose: {
        lean: 18,
        turn: -5,
        kneeR: 46,
        armRaise: 32,
        armPlaneL: 95,
        armPlaneR: 25,
        armTurn: -35,
        elbowL: 72,
        elbowR: 50,
      },
      place: { pelvis: { z: -8 } },
    },
    {
      name: 'sitting back',
      seconds: 1.6,
      pose: { lean: 38, turn: -10, kneeR: 76, neckFlex: -16 },
      place: { ...handsOnRightThigh, pelvis: { z: -18 }, kneeR: { x: -46 } },
    },
  ],
  view: { around: -10, above: 6 },
};
