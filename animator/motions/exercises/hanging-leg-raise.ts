import { pullUpBar, type Motion } from '../../motion';
import { hangingFrom, straightWrists } from '../shared/pulls';

const bar = pullUpBar();

export const motion: Motion = {
  props: [bar],
  always: { pose: { ...straightWrists, elbow: 6, shrug: 4, knee: 3, hipOut: -2, ankle: -35 } },
  keys: [
    {
      name: 'hanging',
      base: hangingFrom(bar.height),
      pause: 0.35,
      pose: { lean: -2, hipFlex: 4 },
      place: { hand: { grip: bar.handle, thumb: 'in', x: 23 } },
    },
    { name: 'legs above level', pose: { lean: -34, lowerFlex: 22, upperFlex: 6, neckFlex: 6, hipFlex: 68 } },
  ],
  view: { around: 30, above: 14 },
  formView: { around: 66, above: 6 },
};
