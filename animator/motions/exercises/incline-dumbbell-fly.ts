import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { lyingFly } from '../shared/flies';
import { setOnBench } from '../shared/presses';

const bench = adjustableBench({ incline: 30 });
const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle),
  keys: lyingFly(recliningOn(bench)),
  view: { around: -30, above: 38, focus: ['head', 'pelvis', 'handL', 'handR'] },
  formView: { around: 55, above: 15 },
};
