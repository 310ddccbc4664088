import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { dumbbellsOverhead, sittingTall } from '../shared/presses';

const bench = adjustableBench({ incline: 85 });
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: sittingTall(bench, weights.handle),
  keys: [
    {
      name: 'at chin height',
      base: recliningOn(bench, { feet: [22, 44] }),
      place: { arm: { points: [21, -18, 12] }, forearm: { points: 'up' }, hand: { thumb: [-1, 0, -0.2] } },
    },
    dumbbellsOverhead,
  ],
};
