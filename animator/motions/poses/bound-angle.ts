import { floor, sittingOnFloor, type Goal, type Motion } from '../../motion';

const soles = (z: number): Goal => ({ on: floor, slides: true, x: 3.6, z, faces: 'in', points: 'forward' });
const roundTheFeet: Goal = { x: 6.5, y: 8, z: 38, faces: [-1, -0.25, -0.35] };

export const motion: Motion = {
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor({ kneesBent: true }),
      pose: { lean: -22, lowerFlex: 20, upperFlex: 8, hipOut: 18, armPlane: 45 },
      place: {
        instep: { ...soles(62), x: 6, faces: [-0.3, -1, 0] },
        hand: { from: 'knee', x: 1, y: 6.5, z: 1, faces: 'down' },
      },
      hands: 'cup',
    },
    {
      name: 'soles together',
      seconds: 1.9,
      pose: { lean: -8, lowerFlex: 10, hipOut: 48 },
      place: {
        instep: { ...soles(40), faces: [-1, -0.35, 0] },
        hand: { from: 'knee', x: -3, y: 6.5, z: 0, faces: 'down' },
      },
    },
    {
      name: 'feet held',
      seconds: 1.3,
      pose: { lean: 0, lowerFlex: 14, upperFlex: 6, neckFlex: 10, hipOut: 52, pronate: 100 },
      place: { instep: soles(36), hand: roundTheFeet },
      hands: 'relaxed',
    },
    {
      name: 'bound angle',
      seconds: 1.3,
      pose: { lean: 8, lowerFlex: 1, upperFlex: -3, neckFlex: -3, hipOut: 62, shoulderForward: -8 },
      place: { instep: soles(36), hand: roundTheFeet },
    },
  ],
  view: { around: 42, above: 18 },
};
