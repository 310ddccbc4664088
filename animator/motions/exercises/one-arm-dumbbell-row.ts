import { adjustableBench, dumbbells, floor, heading, type Motion } from '../../motion';
import { flatBack, squareHips } from '../shared/leg-work';
import { upperBody } from '../shared/pulls';

const bench = adjustableBench({ at: [-13, 54] });
const weight = dumbbells({ side: 'L' });

export const motion: Motion = {
  props: [bench, weight],
  lit: 'L',
  always: {
    pose: { ...flatBack, ...squareHips, lean: 79, upperTwist: 0, neckFlex: -4, elbowR: 5, wristL: 0, wristSideL: 0 },
    place: { handL: { grip: weight.handle, faces: 'in' }, pelvis: { x: 0, z: 0 } },
  },
  keys: [
    {
      name: 'full reach',
      base: {
        pose: {
          y: 91,
          hipFlex: 80,
          hipOutL: 12,
          kneeL: 15,
          kneeR: 92,
          ankleR: -35,
          armRaiseR: 82,
          armPlaneR: 88,
          armTurnR: -25,
          pronateR: 155,
          wristR: -85,
          pronateL: 90,
        },
        place: {
          footL: { on: floor, x: 25, z: -4, points: heading(12) },
          kneeR: { on: bench.back, x: -10, z: 3 },
          shinR: { on: bench.back, x: -10 },
          handR: { on: bench.seat, x: -17, z: 60, points: 'forward' },
        },
      },
      pose: { shoulderForwardL: 16, elbowL: 6, armRaiseL: 76, armPlaneL: 86 },
    },
    {
      name: 'weight at the waist',
      pause: 0.25,
      pose: { shoulderForwardL: -18, armRaiseL: 36, armPlaneL: -68 },
      place: { forearmL: { points: [0, -1, 0.12] } },
    },
  ],
  view: { around: 70, above: 45, focus: upperBody },
  formView: { around: 84, above: 8 },
};
