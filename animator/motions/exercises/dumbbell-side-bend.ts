import { dumbbells, skinOf, standing, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { upperBody } from '../shared/pulls';

const weight = dumbbells({ side: 'R' });

export const motion: Motion = {
  props: [weight],
  lit: 'L',
  always: {
    pose: {
      ...squareHips,
      lean: 0,
      neckFlex: 0,
      neckSide: 0,
      neckTwist: 0,
      knee: 4,
      armRaiseL: 132,
      armPlaneL: 12,
      elbowL: 130,
      elbowR: 4,
      wristR: 0,
    },
    place: { handL: { on: skinOf('head', [0.7, 0, -1]) }, handR: { grip: weight.handle, thumb: 'forward', z: 2 } },
  },
  keys: [
    { name: 'upright', base: standing({ x: 14 }), effort: 0.5, place: { handR: { x: -27 } } },
    { name: 'bent sideways', effort: 1, pose: { lowerSide: -18, upperSide: -18 }, place: { handR: { x: -30 } } },
  ],
  view: { around: 40, above: 6, focus: upperBody },
  formView: { around: -5, above: 6 },
};
