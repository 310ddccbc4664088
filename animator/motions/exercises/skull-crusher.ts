import { adjustableBench, ezBar, recliningOn, type Motion } from '../../motion';
import { firmWrists, upperBody } from '../shared/arm-work';

const bench = adjustableBench();
const bar = ezBar();

export const motion: Motion = {
  props: [bench, bar],
  always: {
    pose: { ...firmWrists, lowerFlex: -3, upperFlex: 0, shrug: 0 },
    place: { hand: { grip: bar.handle, thumb: 'in', x: 15 }, head: { on: bench.back }, arm: { points: [0, 1, -0.2] } },
  },
  keys: [
    {
      name: 'arms straight',
      base: recliningOn(bench),
      effort: 1,
      pose: { armRaise: 102, armPlane: 90, armTurn: -5, pronate: 155, elbow: 6 },
    },
    { name: 'above the forehead', effort: 0.4, pose: { elbow: 106 } },
  ],
  view: { around: 62, above: 30, focus: upperBody },
  formView: { around: -72, above: 20 },
};
