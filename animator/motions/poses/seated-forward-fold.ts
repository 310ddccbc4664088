import { sittingOnFloor, type Goal, type Motion } from '../../motion';

const roundTheFeet: Goal = { from: 'instep', x: 5.2, y: 1, z: -1, faces: [-1, 0, -0.25] };

export const motion: Motion = {
  view: { around: 96, above: 8 },
  always: { pose: { knee: 2, hipOut: -2, hipTurn: 0, ankle: 8, ankleSide: 0 } },
  keys: [
    { name: 'sitting', base: sittingOnFloor() },
    {
      name: 'reaching forward',
      through: true,
      seconds: 1.4,
      pose: { lean: 14, lowerFlex: 6, upperFlex: -4, armRaise: 78, armPlane: 84, armTurn: 0, elbow: 12, pronate: 90 },
      place: { hand: 'free' },
    },
    {
      name: 'feet held',
      seconds: 1.5,
      pose: { lean: 28, lowerFlex: 16, upperFlex: 6, neckFlex: -8, pronate: 90 },
      place: { hand: roundTheFeet, elbow: { x: 19 } },
      hands: 'clasp',
    },
    {
      name: 'folded',
      seconds: 1.6,
      pose: { lean: 42, lowerFlex: 26, upperFlex: 14, neckFlex: 6 },
      place: { hand: roundTheFeet, elbow: { x: 31 } },
    },
  ],
};
