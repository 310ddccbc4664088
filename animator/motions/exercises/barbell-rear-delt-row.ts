import { barbell, standing, type Motion } from '../../motion';
import { bentOver } from '../shared/shoulder-raises';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar],
  always: { pose: { ...bentOver, wrist: 0 }, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'hanging',
      base: standing({ x: 15 }),
      pose: { armRaise: 74, armPlane: 63, armTurn: -60, elbow: 7, shoulderForward: 4 },
      place: { hand: { x: 41, z: 26 } },
    },
    {
      name: 'at the breastbone',
      pause: 0.25,
      pose: { shoulderForward: -16 },
      place: { hand: { y: 85, z: 24 }, forearm: { points: [-0.15, -1, 0] } },
    },
  ],
  view: { around: 48, above: 48 },
  formView: { around: -62, above: 10 },
};
