import { adjustableBench, floor, plank, type Motion, type Posture } from '../../motion';
import { createFloorPushUpKeys, handsWide, straightBody } from '../shared/push-ups';

const feet = -86;
const bench = adjustableBench({ at: [35, feet - 4], turn: 90 });

const feetOnBench: Posture = {
  pose: { ...plank().pose, y: 58, lean: 90, armRaise: 85 },
  place: { hand: { on: floor, ...handsWide, z: 48 }, toes: { on: bench.back, x: 9, z: feet + 4 } },
};

const [top, bottom] = createFloorPushUpKeys(feetOnBench, 30, [46, 78]);

export const motion: Motion = {
  props: [bench],
  always: { pose: straightBody },
  // Rolling onto the toe tips carries the elbows forward over the wrists.
  keys: [
    { ...top, pose: { ...top.pose, ankle: 41 } },
    { ...bottom, pose: { ...bottom.pose, ankle: -12 } },
  ],
  view: { around: 35, above: 2 },
  formView: { around: 88, above: 8 },
};
