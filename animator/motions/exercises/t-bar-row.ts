import { standing, tBar, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists } from '../shared/pulls';

const bar = tBar({ at: [0, 3] });

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 52, knee: 34, neckFlex: -2 },
    place: { hand: { grip: bar.handle, thumb: 'forward', x: bar.start[0] }, pelvis: { z: -18 } },
  },
  keys: [
    {
      name: 'arms straight',
      base: standing({ x: 24, toesOut: 12 }),
      pose: { ...bladesSpread, armRaise: 53, armPlane: 100 },
    },
    {
      name: 'handle at the stomach',
      pause: 0.25,
      pose: { ...bladesTogether, armRaise: 24, armPlane: -32 },
      place: { hand: { y: 86 } },
    },
  ],
  view: { around: 112, above: 36 },
  formView: { around: 80, above: 8 },
};
