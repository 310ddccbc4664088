import { adjustableBench, dumbbells, type Motion } from '../../motion';
import { dumbbellPress, hookedOn, setOnBench } from '../shared/presses';

const bench = adjustableBench({ incline: -18 });
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle, 'in'),
  keys: dumbbellPress(hookedOn(bench), [24, -13, 11]),
};
