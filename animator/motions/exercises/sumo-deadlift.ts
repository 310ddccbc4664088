import { barbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const bar = barbell();

export const motion: Motion = {
  props: [bar],
  always: { pose: { ...flatBack, elbow: 2, wrist: 0 }, place: { hand: { grip: bar.handle, thumb: 'in' } } },
  keys: [
    {
      name: 'on the floor',
      base: standing({ x: 39, toesOut: 35 }),
      pause: 0.3,
      effort: 0.3,
      pose: { lean: 52, neckFlex: -18 },
      place: { hand: { x: 19, y: bar.floorHeight, z: 11 }, knee: { x: 41, z: 6 } },
    },
    {
      name: 'at the knees',
      through: true,
      seconds: 0.85,
      effort: 1,
      pose: { lean: 41 },
      place: { hand: { y: 51, z: 11 }, knee: { x: 35, z: 3 } },
    },
    {
      name: 'standing',
      seconds: 0.75,
      pause: 0.3,
      effort: 0.9,
      pose: { lean: 2, knee: 3, neckFlex: 0 },
      place: { hand: { z: 14 }, pelvis: { z: 3 } },
    },
  ],
  view: { around: 30, above: 12 },
  formView: { around: 122, above: 10 },
};
