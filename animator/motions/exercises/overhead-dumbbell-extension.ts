import { adjustableBench, cuppedDumbbell, sittingOn, type Motion } from '../../motion';
import { upperBody } from '../shared/arm-work';

const bench = adjustableBench();
const weight = cuppedDumbbell({ hold: 'diamond' });

export const motion: Motion = {
  props: [bench, weight],
  always: {
    hands: 'cup',
    pose: { lean: 0, lowerFlex: 0, upperFlex: -4, neckFlex: 4 },
    place: { head: { z: -2 }, hand: { grip: weight.handle, x: 5 } },
  },
  keys: [
    {
      name: 'overhead',
      base: sittingOn(bench, { feet: [20, 42] }),
      effort: 1,
      pose: { armRaise: 167, armPlane: 92, elbow: 14, pronate: 150, wrist: -74 },
      place: { hand: { faces: [0, 1, 0.28] } },
    },
    {
      name: 'behind the head',
      effort: 0.4,
      pose: { armRaise: 166, armPlane: 76, elbow: 124 },
      place: { hand: { faces: [0, 1, -0.2] } },
    },
  ],
  view: { around: 66, above: 6, focus: upperBody },
  formView: { around: -98, above: 8 },
};
