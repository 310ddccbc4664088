import { dumbbells, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const weights = dumbbells();

export const motion: Motion = {
  props: [weights],
  always: {
    pose: { ...flatBack, elbow: 4, wrist: 0, shoulderForward: -4 },
    place: { hand: { grip: weights.handle, thumb: 'in', x: 18 } },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 12 }),
      pose: { lean: 2, knee: 5 },
      place: { hand: { z: 19 }, pelvis: { z: 2 } },
    },
    {
      name: 'hips back',
      through: true,
      seconds: 0.75,
      pose: { lean: 38, knee: 20 },
      place: { hand: { z: 14 }, knee: { z: 3 } },
    },
    {
      name: 'at the shins',
      seconds: 0.8,
      pose: { lean: 77, knee: 25, neckFlex: -8 },
      place: { hand: { z: 13 }, knee: { z: 0 } },
    },
  ],
  view: { around: 125, above: 8 },
  formView: { around: 70, above: 8 },
};
