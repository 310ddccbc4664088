import { dumbbells, standing, type Motion } from '../../motion';
import { armsAlong, softArms } from '../shared/flies';
import { bentOver } from '../shared/shoulder-raises';

const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [weights],
  always: { pose: { ...bentOver, ...softArms, elbow: 20 }, place: { hand: { grip: weights.handle } } },
  keys: [
    {
      name: 'hanging',
      base: standing({ x: 14 }),
      pose: { armRaise: 74, armPlane: 84, armTurn: -78, shoulderForward: 4 },
    },
    {
      name: 'shoulder level',
      pause: 0.25,
      pose: { shoulderForward: -10, shrug: -4 },
      place: armsAlong([1, 0.06, -0.06], [0.06, -1, 0.15]),
    },
  ],
  view: { around: 48, above: 44 },
  formView: { around: -122, above: 14 },
};
