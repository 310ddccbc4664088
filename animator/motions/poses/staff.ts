import { floor, sittingOnFloor, type Motion } from '../../motion';

export const motion: Motion = {
  always: { pose: { hipTurn: 0 } },
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor({ kneesBent: true }),
      pose: { lean: -26, lowerFlex: 22, upperFlex: 10, ankle: -30, shrug: -6, armRaise: 10, armPlane: 0, elbow: 10 },
      place: { heel: { on: floor, slides: true, x: 8, z: 58 }, hand: { on: floor, x: 23.5, z: 1, points: 'forward' } },
    },
    {
      name: 'legs long',
      seconds: 1.9,
      pose: { lean: -20, lowerFlex: 18, upperFlex: 10, knee: 4, hipOut: -2, ankle: -25 },
    },
    {
      name: 'staff',
      seconds: 1.6,
      pose: { lean: 1, lowerFlex: 2, upperFlex: 0, knee: 0, hipOut: -2, ankle: 10, neckFlex: 2, shrug: -13, elbow: 3 },
    },
  ],
  view: { around: 118, above: 10 },
};
