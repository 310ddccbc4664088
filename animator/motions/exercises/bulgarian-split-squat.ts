import { adjustableBench, armsHanging, dumbbells, floor, type Motion } from '../../motion';
import { squareHips, weightsAtSides } from '../shared/leg-work';

const weights = dumbbells();
const bench = adjustableBench({ at: [35, -94], turn: 90 });

export const motion: Motion = {
  props: [weights, bench],
  lit: 'L',
  always: weightsAtSides(weights.handle),
  keys: [
    {
      name: 'tall',
      base: { pose: { ...armsHanging, y: 90, z: -20, hipFlexL: 35, hipFlexR: -12, kneeR: 70, ankleR: -58 } },
      pose: { ...squareHips, lean: 13, kneeL: 14, neckFlex: -4 },
      place: {
        pelvis: { x: 4, z: -17 },
        footL: { on: floor, x: 9, z: 0, points: 'forward' },
        instepR: { on: bench.seat, x: -9, z: -90 },
        kneeR: { x: -8 },
      },
    },
    {
      name: 'bottom',
      pose: { ...squareHips, lean: 22, neckFlex: -10, ankleR: -10, toesR: 10 },
      place: { pelvis: { x: 2, y: 51, z: -30 }, kneeL: { x: 10.5 }, kneeR: { x: -8 } },
    },
  ],
  view: { around: 70, above: 10 },
  formView: { around: -32, above: 10 },
};
