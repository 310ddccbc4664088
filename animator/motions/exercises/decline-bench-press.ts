import { adjustableBench, barbell, benchUprights, type Motion } from '../../motion';
import { barOverShoulders, hookedOn, setOnBench } from '../shared/presses';

const incline = -18;
const bench = adjustableBench({ incline });
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bench, benchUprights({ incline }), bar],
  always: setOnBench(bench, bar.handle, 'in'),
  keys: [
    barOverShoulders(hookedOn(bench), -44),
    { name: 'on the lower chest', pose: { wrist: -10 }, place: { hand: { y: 79, z: -33 }, forearm: { points: 'up' } } },
  ],
  view: { around: 163, above: 38 },
  formView: { around: 52, above: 9 },
};
