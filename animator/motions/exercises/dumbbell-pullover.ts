import { adjustableBench, cuppedDumbbell, recliningOn, type Motion } from '../../motion';
import { upperBody } from '../shared/pulls';

const bench = adjustableBench();
const weight = cuppedDumbbell({ hold: 'diamond' });

export const motion: Motion = {
  props: [bench, weight],
  always: {
    hands: 'cup',
    pose: { lowerFlex: 0, upperFlex: 0, elbow: 24, pronate: 164, wristSide: 14 },
    place: { hand: { grip: weight.handle, x: 5.5 }, head: { on: bench.back } },
  },
  keys: [
    {
      name: 'over the chest',
      base: recliningOn(bench),
      pose: { armRaise: 80, armPlane: 95, armTurn: -45, wrist: -66 },
    },
    { name: 'arms by the ears', pose: { armRaise: 160, armPlane: 88, armTurn: -40, shrug: 6, wrist: -28 } },
  ],
  view: { around: 62, above: 34, focus: upperBody },
  formView: { around: 95, above: 8 },
};
