import { adjustableBench, floor, heading, plank, type Motion, type Posture } from '../../motion';
import { createFloorPushUpKeys, straightBody } from '../shared/push-ups';

const feet = -86;
const bench = adjustableBench({ at: [35, feet - 4], turn: 90 });

const feetOnBench: Posture = {
  pose: { ...plank().pose, y: 58, lean: 90, armRaise: 85 },
  place: { hand: { on: floor, x: 39, z: 40.5, points: heading(36) }, toes: { on: bench.back, x: 9, z: feet + 4 } },
};

const [top, bottom] = createFloorPushUpKeys(feetOnBench, 26, [46, 78]);

export const motion: Motion = {
  props: [bench],
  always: { pose: straightBody },
  // Rolling onto the toe tips carries the elbows forward over the wrists.
  keys: [
    { ...top, pose: { ...top.pose, ankle: 41 } },
    { ...bottom, pose: { ...bottom.pose, ankle: -24 }, place: { ...bottom.place, elbow: { x: 34 } } },
  ],
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
