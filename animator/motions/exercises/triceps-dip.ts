import { dipBars, type Motion } from '../../motion';
import { upperBody, uprightDip } from '../shared/arm-work';

const bars = dipBars({ height: 130 });

export const motion: Motion = {
  props: [bars],
  always: {
    pose: { hipFlex: 10, hipOut: -1, knee: 30, ankle: -30 },
    place: { hand: { grip: bars.handle, thumb: 'forward', z: 0 } },
  },
  keys: uprightDip({ pose: { y: 145, armRaise: 12, armPlane: 0, armTurn: 0, pronate: 90 } }),
  view: { around: 120, above: 12, focus: upperBody },
  formView: { around: -68, above: 8 },
};
