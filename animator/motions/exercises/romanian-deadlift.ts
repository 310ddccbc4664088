import { barbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, elbow: 3, wrist: 0, shoulderForward: -4 },
    place: { hand: { grip: bar.handle, thumb: 'in' } },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 12 }),
      pose: { lean: 2, knee: 5 },
      place: { hand: { x: 25, z: 14 }, pelvis: { z: 2 } },
    },
    {
      name: 'hips back',
      through: true,
      seconds: 0.75,
      pose: { lean: 38, knee: 20 },
      place: { hand: { z: 9 }, knee: { z: 3 } },
    },
    {
      name: 'below the knees',
      seconds: 0.8,
      pose: { lean: 76, knee: 26, neckFlex: -8 },
      place: { hand: { z: 8.5 }, knee: { z: 0 } },
    },
  ],
  view: { around: 120, above: 8 },
  // From a front oblique angle, the far adductor's highlight renders as an isolated patch at the groin.
  formView: { around: -88, above: 14 },
};
