import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { armsAlong, lyingFly } from '../shared/flies';
import { setOnBench } from '../shared/presses';

const bench = adjustableBench();
const weights = dumbbells({ weight: 'light' });

const ELBOW_FLEXION = 36;
const [top, bottom] = lyingFly(recliningOn(bench));

export const motion: Motion = {
  props: [bench, weights],
  always: setOnBench(bench, weights.handle),
  keys: [
    { ...top, pose: { ...top.pose, elbow: ELBOW_FLEXION }, place: armsAlong([0.22, 1, 0.1], [-1, 0.22, -0.1]) },
    { ...bottom, pose: { ...bottom.pose, elbow: ELBOW_FLEXION }, place: armsAlong([1, -0.12, 0.14], [0.12, 1, 0]) },
  ],
  view: { around: 155, above: 40 },
  formView: { around: 55, above: 24 },
};
