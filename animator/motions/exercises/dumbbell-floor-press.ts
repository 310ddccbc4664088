import { dumbbells, lyingOnBack, mat, type Motion } from '../../motion';
import { dumbbellPress } from '../shared/presses';

const weights = dumbbells();

export const motion: Motion = {
  props: [weights, mat({ at: [0, -12], width: 100 })],
  always: { pose: { shoulderForward: -6 }, place: { hand: { grip: weights.handle, thumb: 'in' } } },
  keys: dumbbellPress(lyingOnBack({ kneesBent: true }), [22, -3, 20], 0.5),
  view: { around: -130, above: 38 },
  formView: { around: 70, above: 18 },
};
