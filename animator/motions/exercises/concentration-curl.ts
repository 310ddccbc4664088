import { adjustableBench, dumbbells, sittingOn, skinOf, type Motion } from '../../motion';
import { upperBody } from '../shared/arm-work';

const bench = adjustableBench();
const weight = dumbbells({ side: 'L' });

export const motion: Motion = {
  props: [bench, weight],
  lit: 'L',
  always: {
    pose: {
      lean: 42,
      lowerFlex: 12,
      upperFlex: 6,
      upperTwist: -14,
      neckFlex: -8,
      wristL: 0,
      wristSideL: 0,
      pronateL: 5,
    },
    place: {
      knee: { x: 35 },
      handL: { grip: weight.handle },
      armL: { points: [0.05, -1, 0], faces: [-0.8, 0, 0.6] },
      elbowL: { x: 21, y: 52, z: 37 },
      handR: { on: skinOf('thighR', [0, 0, 1], 12), points: [0.5, 0, 1] },
    },
  },
  keys: [
    {
      name: 'arm hanging',
      base: sittingOn(bench, { feet: [39, 36] }),
      pose: { armRaise: 55, armPlaneL: 90, elbowR: 95, pronateR: 150, elbowL: 8 },
    },
    { name: 'curled', pause: 0.3, pose: { elbowL: 126 } },
  ],
  view: { around: -8, above: 12, focus: upperBody },
  formView: { around: 34, above: 10 },
};
