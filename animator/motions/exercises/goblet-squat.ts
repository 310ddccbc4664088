import { cuppedDumbbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

// The `diamond` hold rests the dumbbell's head on the palms; `goblet` would clamp it between them.
const weight = cuppedDumbbell({ hold: 'diamond' });

export const motion: Motion = {
  props: [weight],
  always: {
    hands: 'cup',
    pose: { ...flatBack, pronate: 105, wrist: -65 },
    place: {
      hand: { grip: weight.handle, rides: 'chest', x: weight.headRadius - 1, y: 4, z: 19, faces: [-0.75, 0.66, 0] },
      elbow: { x: 18 },
    },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 21, toesOut: 22 }),
      pose: { lean: 2, knee: 3 },
      place: { pelvis: { z: 2 } },
    },
    {
      name: 'bottom',
      pose: { lean: 31, neckFlex: -14 },
      place: { pelvis: { y: 37 }, knee: { x: 30, z: 21 }, hand: { y: 13, z: 17.5 }, elbow: { x: 16 } },
    },
  ],
  view: { around: 35, above: 10 },
  formView: { around: 100, above: 8 },
};
