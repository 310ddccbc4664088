import { dumbbells, standing, type Motion } from '../../motion';
import { standingStill } from '../shared/shoulder-raises';

const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [weights],
  always: { pose: { ...standingStill, elbow: 16, pronate: 88, wrist: 0 }, place: { hand: { grip: weights.handle } } },
  keys: [
    { name: 'at the sides', base: standing({ x: 13 }), pose: { armRaise: 11, armPlane: 0, armTurn: -6 } },
    { name: 'shoulder height', pause: 0.25, pose: { armRaise: 88, armPlane: 16, armTurn: -14, shrug: -4 } },
  ],
  view: { around: 42, above: 20, focus: ['head', 'lumbar1', 'handL', 'handR'] },
  formView: { around: 0, above: 6 },
};
