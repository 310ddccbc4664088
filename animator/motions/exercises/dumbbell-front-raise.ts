import { dumbbells, standing, type Motion } from '../../motion';
import { standingStill } from '../shared/shoulder-raises';

const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [weights],
  always: { pose: { ...standingStill, elbow: 12, wrist: 0 }, place: { hand: { grip: weights.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'at the thighs',
      base: standing({ x: 13 }),
      pose: { armRaise: 12, armPlane: 58, armTurn: -45, pronate: 135 },
    },
    { name: 'shoulder height', pause: 0.35, pose: { armRaise: 88, armPlane: 83, armTurn: -50, shrug: -3 } },
  ],
  view: { around: 36, above: 12 },
  formView: { around: -75, above: 6 },
};
