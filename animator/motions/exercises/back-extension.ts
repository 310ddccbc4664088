import { backExtensionBench, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { armsCrossed } from '../shared/trunk-work';

const bench = backExtensionBench();
const [x, y, z] = bench.ankle;

export const motion: Motion = {
  props: [bench],
  braced: true,
  always: {
    pose: { ...armsCrossed.pose, ...squareHips, knee: 3, neckFlex: 0 },
    place: { ...armsCrossed.place, foot: { on: bench.plate }, ankle: { x, y, z }, thigh: { on: bench.thighPad } },
  },
  keys: [
    {
      name: 'one straight line',
      base: { pose: { y: bench.hip[1], elbow: 125, pronate: 80 } },
      pause: 0.35,
      effort: 1,
      pose: { lean: 45, lowerFlex: 0, upperFlex: 0 },
    },
    { name: 'folded', effort: 0.2, pose: { lean: 118, hipFlex: 73, lowerFlex: 6, upperFlex: 2 } },
  ],
  view: { around: 80, above: 48 },
  formView: { around: 90, above: 6 },
};
