import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { firmWrists, upperBody } from '../shared/arm-work';

const bench = adjustableBench({ incline: 60 });
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: {
    pose: { ...firmWrists, lowerFlex: 0, upperFlex: -2, chinTuck: 6, shoulderForward: -8, shrug: -2, pronate: 4 },
    place: {
      head: { on: bench.back },
      hand: { grip: weights.handle },
      arm: { points: [0.24, -1, -0.02], faces: [0.22, 0.03, 1] },
    },
  },
  keys: [
    {
      name: 'arms hanging',
      base: recliningOn(bench, { feet: [14, 44] }),
      pose: { armRaise: 32, armPlane: -60, armTurn: 10, elbow: 7 },
    },
    { name: 'curled', pause: 0.25, pose: { elbow: 130 } },
  ],
  view: { around: 58, above: 16, focus: upperBody },
  formView: { around: -85, above: 8 },
};
