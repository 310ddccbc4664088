import { barbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { straightWrists } from '../shared/pulls';

const bar = barbell();

export const motion: Motion = {
  props: [bar],
  braced: true,
  always: { pose: { ...flatBack, ...straightWrists, elbow: 2 }, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'on the floor',
      base: standing({ x: 12, toesOut: 10 }),
      pause: 0.35,
      effort: 0.3,
      pose: { lean: 70, knee: 72, neckFlex: -8 },
      place: { hand: { x: 26, y: bar.floorHeight, z: 9 }, shoulder: { z: 14 } },
    },
    {
      name: 'at the knees',
      through: true,
      seconds: 0.8,
      effort: 1,
      pose: { lean: 57, knee: 32 },
      place: { hand: { y: 51, z: 8 }, shoulder: { z: 16 } },
    },
    {
      name: 'standing',
      seconds: 0.9,
      pause: 0.3,
      effort: 0.9,
      pose: { lean: 1, knee: 2, neckFlex: 0, shoulderForward: -4 },
      place: { hand: { z: 12.5 }, pelvis: { z: 1 } },
    },
  ],
  view: { around: 128, above: 26 },
  formView: { around: -114, above: 10 },
};
