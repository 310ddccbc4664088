import { dipBars, type Motion } from '../../motion';
import { upperBody, uprightDip } from '../shared/arm-work';

const bars = dipBars({ height: 130 });

const [top, bottom] = uprightDip({ pose: { y: 145, armRaise: 12, armPlane: 0, armTurn: 0, pronate: 90 } });

export const motion: Motion = {
  props: [bars],
  always: {
    pose: { hipFlex: -8, hipOut: -1, knee: 80, ankle: -30 },
    place: { hand: { grip: bars.handle, thumb: 'forward', z: 0 } },
  },
  keys: [
    top,
    {
      ...bottom,
      name: 'upper arms almost level',
      pose: { ...bottom.pose, lean: 15, elbow: 99 },
      place: { elbow: { from: 'shoulder', x: 11, y: -6 } },
    },
  ],
  view: { around: 120, above: 12, focus: upperBody },
  formView: { around: -68, above: 8 },
};
