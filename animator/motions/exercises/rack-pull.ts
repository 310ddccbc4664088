import { barbell, pinRack, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { straightWrists } from '../shared/pulls';

const rack = pinRack({ turn: 180, at: [0, 10] });
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [rack, bar],
  always: {
    pose: { ...flatBack, ...straightWrists, elbow: 2, shoulderForward: -3 },
    place: { hand: { grip: bar.handle, thumb: 'in' } },
  },
  keys: [
    {
      name: 'on the safety arms',
      base: standing({ x: 12, toesOut: 10 }),
      pause: 0.4,
      effort: 0.3,
      pose: { lean: 58, knee: 32, neckFlex: -8 },
      place: { hand: { x: 26, y: rack.barHeight, z: 9.5 }, shoulder: { z: 17 } },
    },
    {
      name: 'up the thighs',
      through: true,
      seconds: 0.65,
      effort: 1,
      pose: { lean: 32, knee: 20, neckFlex: -4 },
      place: { hand: { z: 9.5 }, knee: { z: 4 } },
    },
    {
      name: 'upright',
      seconds: 0.7,
      pause: 0.3,
      effort: 0.9,
      pose: { lean: 1, knee: 2, neckFlex: 0 },
      place: { hand: { z: 12.5 }, pelvis: { z: 1 } },
    },
  ],
  view: { around: 134, above: 26 },
  formView: { around: 100, above: 8 },
};
