import { adjustableBench, barbell, benchUprights, recliningOn, type Motion } from '../../motion';
import { barOverShoulders, setOnBench } from '../shared/presses';

const incline = 30;
const bench = adjustableBench({ incline });
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bench, benchUprights({ incline }), bar],
  always: setOnBench(bench, bar.handle, 'in'),
  keys: [
    barOverShoulders(recliningOn(bench), -46),
    {
      name: 'on the upper chest',
      pose: { wrist: -10 },
      place: { hand: { y: 91, z: -33 }, forearm: { points: [0, 1, -0.1] } },
    },
  ],
};
