import { dumbbells, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists, upperBody } from '../shared/pulls';

const weights = dumbbells();

export const motion: Motion = {
  props: [weights],
  always: {
    pose: { ...flatBack, ...straightWrists, wristSide: 0, lean: 61, knee: 30, neckFlex: 0 },
    place: { hand: { grip: weights.handle, faces: 'in' }, forearm: { points: [0.02, -1, 0.08] }, pelvis: { z: -20 } },
  },
  keys: [
    { name: 'arms hanging', base: standing({ x: 12 }), pose: { ...bladesSpread, armRaise: 56, armPlane: 85 } },
    {
      name: 'weights at the waist',
      pause: 0.25,
      pose: { ...bladesTogether, armRaise: 44, armPlane: -60 },
      place: { forearm: { points: [-0.05, -1, 0.22] } },
    },
  ],
  view: { around: 125, above: 42, focus: upperBody },
  formView: { around: 72, above: 8 },
};
