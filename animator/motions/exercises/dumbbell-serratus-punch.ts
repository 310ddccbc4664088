import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';

const bench = adjustableBench();
const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [bench, weights],
  always: {
    pose: { armRaise: 86, armPlane: 87, armTurn: -20, elbow: 3, pronate: 70, shrug: -3, lowerFlex: -3, upperFlex: 0 },
    place: { hand: { grip: weights.handle }, head: { on: bench.back } },
  },
  keys: [
    { name: 'shoulders on the bench', base: recliningOn(bench), pose: { shoulderForward: -16 } },
    { name: 'reaching', pause: 0.5, pose: { shoulderForward: 22 } },
  ],
  view: { around: 68, above: 16, focus: ['head', 'chest1', 'chest2', 'lumbar2', 'handL', 'handR'] },
  formView: { around: -92, above: 8 },
};
