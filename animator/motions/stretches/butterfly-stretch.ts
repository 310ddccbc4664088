import { floor, sittingOnFloor, skinOf, type Goal, type Motion } from '../../motion';

const soles: Goal = { on: floor, slides: true, x: 3.6, z: 42, faces: [-1, -0.15, 0], points: 'forward' };
const roundTheAnkles: Goal = { on: skinOf('ankle', [-1, 0, 0.5], -4) };

export const motion: Motion = {
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor({ kneesBent: true }),
      pose: { lean: -18, lowerFlex: 20, upperFlex: 6, hipOut: 22, armPlane: 45 },
      place: {
        instep: { ...soles, x: 6, z: 60, faces: [-0.3, -1, 0] },
        hand: { from: 'knee', x: 0, y: 6.5, z: 1, faces: 'down' },
      },
      hands: 'cup',
    },
    {
      name: 'soles together',
      through: true,
      seconds: 1.6,
      pose: { lean: -6, lowerFlex: 12, upperFlex: 4, hipOut: 50 },
      place: { instep: soles, hand: { x: 24, y: 32, z: 32, faces: 'down' } },
    },
    {
      name: 'ankles held',
      seconds: 1,
      pose: { lean: 2, lowerFlex: 8, upperFlex: 2, hipOut: 55 },
      place: { instep: soles, hand: roundTheAnkles },
      hands: 'clasp',
    },
    {
      name: 'leaning forward',
      seconds: 1.8,
      pose: { lean: 24, lowerFlex: 8, upperFlex: 0, neckFlex: -4, hipOut: 59 },
      place: { instep: soles },
    },
  ],
  view: { around: 34, above: 20 },
};
