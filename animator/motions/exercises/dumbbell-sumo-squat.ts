import { cuppedDumbbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const weight = cuppedDumbbell({ hold: 'goblet' });

export const motion: Motion = {
  props: [weight],
  always: {
    hands: 'cup',
    pose: { ...flatBack, elbow: 6 },
    place: { hand: { grip: weight.handle, x: weight.headRadius - 0.5, faces: 'in' } },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 35, toesOut: 40 }),
      pose: { lean: 3, knee: 4 },
      place: { pelvis: { z: 1 }, hand: { z: 22 } },
    },
    {
      name: 'bottom',
      pose: { lean: 24, neckFlex: -12 },
      place: { pelvis: { y: 54 }, knee: { x: 43, z: 13 }, hand: { z: 15 } },
    },
  ],
  view: { around: 12, above: 10 },
  formView: { around: 52, above: 8 },
};
