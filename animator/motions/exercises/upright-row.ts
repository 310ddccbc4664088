import { barbell, standing, type Motion } from '../../motion';
import { standingStill } from '../shared/shoulder-raises';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar],
  always: { pose: standingStill, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'at the thighs',
      base: standing({ x: 13 }),
      pose: { elbow: 10, pronate: 125 },
      place: { hand: { x: 39, z: 18 }, arm: { faces: [-0.75, 0, 0.65] } },
    },
    {
      name: 'elbows level',
      pause: 0.3,
      pose: { armRaise: 82, armPlane: 10, shoulderForward: -12, neckFlex: 0 },
      place: { hand: { y: 123, z: 22 } },
    },
  ],
  view: { around: 148, above: 18 },
  formView: { around: 22, above: 4 },
};
