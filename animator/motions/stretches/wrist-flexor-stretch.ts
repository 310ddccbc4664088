import { standing, type Motion } from '../../motion';
import { leftArmAhead, standingTall } from '../shared/standing-stretches';

const acrossTheFingers = { rides: 'handL', x: -1, y: -5, z: 0.8, points: [1, 0, 0.25] } as const;

export const motion: Motion = {
  always: standingTall,
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'fingers up',
      seconds: 1.2,
      pose: { ...leftArmAhead, wristL: -55, armRaiseR: 20, armPlaneR: 60, armTurnR: -15, elbowR: 50 },
      hands: { L: 'prayer' },
    },
    {
      name: 'reaching round',
      through: true,
      seconds: 0.7,
      pose: { ...leftArmAhead, shoulderForwardR: 14 },
      place: { handR: { from: 'handL', x: -12, y: 0, z: 7, faces: [1, 0, -1] } },
    },
    {
      name: 'holding the fingers',
      seconds: 0.6,
      pose: { ...leftArmAhead, wristL: -62, shoulderForwardR: 20 },
      place: { handR: { ...acrossTheFingers, faces: [0.25, 0.65, -1] } },
      hands: { R: 'cup' },
    },
    {
      name: 'fingers drawn back',
      seconds: 1.3,
      pose: { ...leftArmAhead, wristL: -90, shoulderForwardR: 16 },
      place: { handR: { ...acrossTheFingers, faces: [0.25, 0.1, -1] } },
    },
  ],
  view: { around: 82, above: 6, focus: ['head', 'chest1', 'handL', 'handR'] },
};
