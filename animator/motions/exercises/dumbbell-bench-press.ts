import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { dumbbellPress, setOnBench } from '../shared/presses';

const bench = adjustableBench();
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle, 'in'),
  keys: dumbbellPress(recliningOn(bench), [22, -17, 11]),
  view: { around: -135, above: 38 },
  formView: { around: 65, above: 18 },
};
