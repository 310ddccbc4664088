import { adjustableBench, barbell, benchUprights, recliningOn, type Motion } from '../../motion';
import { barOverShoulders, setOnBench } from '../shared/presses';

const bench = adjustableBench();
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bench, benchUprights(), bar],
  always: setOnBench(bench, bar.handle, 'in'),
  keys: [
    barOverShoulders(recliningOn(bench), -49),
    { name: 'on the chest', pose: { wrist: -10 }, place: { hand: { y: 70, z: -35 }, forearm: { points: 'up' } } },
  ],
  view: { around: -35, above: 48, focus: ['head', 'pelvis', 'handL', 'handR'] },
  formView: { around: 50, above: 22 },
};
