import { standing, type Motion } from '../../motion';
import { leftArmAhead, standingTall } from '../shared/standing-stretches';

const backOfTheHand = { rides: 'handL', x: 0, y: -1, z: -4, points: [1, 0, 0.25] } as const;

export const motion: Motion = {
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'hand dropped',
      seconds: 1.2,
      pose: { ...leftArmAhead, wristL: 35, armRaiseR: 20, armPlaneR: 60, armTurnR: -15, elbowR: 50 },
    },
    {
      name: 'reaching over',
      through: true,
      seconds: 0.7,
      pose: { ...leftArmAhead, shoulderForwardR: 14 },
      place: { handR: { from: 'handL', x: -12, y: 6, z: 4, faces: [1, -1, -0.6] } },
    },
    {
      name: 'hand on hand',
      seconds: 0.6,
      pose: { ...leftArmAhead, wristL: 45, shoulderForwardR: 18 },
      place: { handR: { ...backOfTheHand, faces: [0.25, -0.8, -1] } },
      hands: { R: 'cup' },
    },
    {
      name: 'fingers to the floor',
      seconds: 1.3,
      pose: { ...leftArmAhead, wristL: 78, shoulderForwardR: 18 },
      place: { handR: { ...backOfTheHand, faces: [0.25, -0.1, -1] } },
      hands: { L: 'prayer' },
    },
  ],
  view: { around: 80, above: 14, focus: ['head', 'chest1', 'handL', 'handR'] },
};
