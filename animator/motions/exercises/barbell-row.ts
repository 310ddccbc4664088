import { barbell, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists } from '../shared/pulls';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { ...flatBack, ...straightWrists, lean: 61, knee: 32, neckFlex: -4 },
    place: { hand: { grip: bar.handle, thumb: 'in' }, pelvis: { z: -21 } },
  },
  keys: [
    {
      name: 'arms straight',
      base: standing({ x: 13 }),
      pose: { ...bladesSpread, armRaise: 55, armPlane: 80 },
      place: { hand: { x: 28, z: 16 } },
    },
    {
      name: 'bar at the ribs',
      pause: 0.25,
      pose: { ...bladesTogether, armRaise: 50, armPlane: -48 },
      place: { hand: { y: 87, z: 5 } },
    },
  ],
  view: { around: 128, above: 42 },
  formView: { around: 62, above: 8 },
};
