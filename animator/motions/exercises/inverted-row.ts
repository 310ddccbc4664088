import { floor, lowBar, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists } from '../shared/pulls';

const bar = lowBar();

export const motion: Motion = {
  props: [bar],
  braced: true,
  always: { pose: { ...flatBack, ...straightWrists, hipFlex: 0, knee: 2, ankle: -8, neckFlex: 2 } },
  keys: [
    {
      name: 'hanging',
      base: {
        pose: { y: 42, lean: -66, armRaise: 85, armPlane: 78, pronate: 150 },
        place: { heel: { on: floor, x: 9, z: 85 }, hand: { grip: bar.handle, thumb: 'in', x: 30 } },
      },
      pose: bladesSpread,
    },
    { name: 'half way', through: true, seconds: 0.7, pose: { shoulderForward: -4, elbow: 85 } },
    { name: 'chest to the bar', seconds: 0.7, pose: { ...bladesTogether, lean: -52, elbow: 126 } },
  ],
  view: { around: 162, above: 0 },
  // The near upright occludes the head from a front oblique angle, and the near hand from the side.
  formView: { around: 120, above: 12 },
};
