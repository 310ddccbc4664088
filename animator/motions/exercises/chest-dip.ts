import { dipBars, type Motion } from '../../motion';

const bars = dipBars();

export const motion: Motion = {
  props: [bars],
  always: { pose: { hipFlex: 28, hipOut: -1, knee: 80, ankle: -30, lowerFlex: 0, upperFlex: 2, neckFlex: -8 } },
  keys: [
    {
      name: 'arms straight',
      base: { pose: { y: 142, z: -12, armRaise: 20, armPlane: 55, armTurn: -15, pronate: 80 } },
      pose: { lean: 27, elbow: 7, shrug: -4 },
      place: { hand: { grip: bars.handle, thumb: 'forward', z: 0 } },
    },
    {
      name: 'upper arms level',
      pose: { lean: 34, elbow: 102, shrug: 0, shoulderForward: -6 },
      place: { arm: { points: [0.5, -0.04, -0.86] } },
    },
  ],
  view: { around: -28, above: 4 },
  formView: { around: 80, above: 8 },
};
