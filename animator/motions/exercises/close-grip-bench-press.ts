import { adjustableBench, barbell, benchUprights, recliningOn, type Motion } from '../../motion';
import { upperBody } from '../shared/arm-work';

const bench = adjustableBench();
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bench, benchUprights(), bar],
  always: {
    pose: { shoulderForward: -10, shrug: -2, lowerFlex: -6, upperFlex: -3, wrist: -10 },
    place: { hand: { grip: bar.handle, thumb: 'in' }, head: { on: bench.back } },
  },
  keys: [
    {
      name: 'arms straight',
      base: recliningOn(bench),
      effort: 1,
      pose: { armRaise: 90, armPlane: 86, armTurn: -20, pronate: 155, elbow: 5 },
      place: { hand: { x: 21, z: -48 } },
    },
    { name: 'on the breastbone', effort: 0.5, place: { hand: { x: 21, y: 70, z: -28 }, elbow: { x: 28 } } },
  ],
  view: { around: 52, above: 12, focus: upperBody },
  formView: { around: -48, above: 32 },
};
