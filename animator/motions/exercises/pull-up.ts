import { pullUpBar, type Motion } from '../../motion';

const bar = pullUpBar();

export const motion: Motion = {
  props: [bar],
  always: { pose: { hipOut: -2, knee: 8, ankle: -30 } },
  keys: [
    {
      name: 'hanging',
      base: { pose: { y: 116, armRaise: 165, armPlane: 30, pronate: 130 } },
      pose: { elbow: 6, shrug: 4, hipFlex: 6, lean: 0 },
      place: { hand: { grip: bar.handle, thumb: 'in', x: 33 } },
    },
    {
      name: 'chin over the bar',
      pose: { lean: -10, upperFlex: -8, shrug: -6, shoulderForward: -10, hipFlex: 4, neckFlex: 4 },
      place: { chin: { y: bar.height + 3 }, forearm: { points: [0, 1, 0.2] } },
    },
  ],
};
