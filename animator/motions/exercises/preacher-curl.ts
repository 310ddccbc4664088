import { ezBar, preacherBench, sittingOn, type Motion } from '../../motion';
import { armsOnPad, upperBody } from '../shared/arm-work';

const bench = preacherBench();
const bar = ezBar();

export const motion: Motion = {
  props: [bench, bar],
  always: armsOnPad(bench, { grip: bar.handle, thumb: 'out', x: 18 }),
  keys: [
    {
      name: 'arms long',
      base: sittingOn(bench, { feet: [20, 42] }),
      pose: { armRaise: 58, armPlane: 90, armTurn: 0, pronate: 20, elbow: 15 },
    },
    { name: 'curled', pause: 0.25, pose: { elbow: 114 } },
  ],
  view: { around: 35, above: 26, focus: upperBody },
  formView: { around: -45, above: 12 },
};
