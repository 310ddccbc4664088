import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { lyingFly } from '../shared/flies';
import { setOnBench } from '../shared/presses';

const bench = adjustableBench();
const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle),
  keys: lyingFly(recliningOn(bench)),
  view: { around: 155, above: 40 },
  formView: { around: 55, above: 24 },
};
