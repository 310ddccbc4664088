import { standing, tBar, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists } from '../shared/pulls';

const bar = tBar();

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 49, knee: 42, neckFlex: -2 },
    place: { hand: { grip: bar.handle, thumb: 'forward', x: bar.start[0] }, pelvis: { z: -18 } },
  },
  keys: [
    {
      name: 'arms straight',
      base: standing({ x: 24, toesOut: 12 }),
      pose: { ...bladesSpread, armRaise: 50, armPlane: 100 },
    },
    {
      name: 'handle at the stomach',
      pause: 0.25,
      pose: { ...bladesTogether, armRaise: 30, armPlane: -45 },
      place: { hand: { y: 88 } },
    },
  ],
  view: { around: 112, above: 36 },
  formView: { around: 80, above: 8 },
};
