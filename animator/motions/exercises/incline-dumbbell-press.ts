import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { dumbbellPress, setOnBench } from '../shared/presses';

const bench = adjustableBench({ incline: 30 });
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle, 'in'),
  keys: dumbbellPress(recliningOn(bench), [21, -18, 11]),
};
