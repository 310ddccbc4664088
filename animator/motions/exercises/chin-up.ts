import { pullUpBar, type Motion } from '../../motion';
import { bladesDown, hangingFrom, straightWrists, upperBody } from '../shared/pulls';

const bar = pullUpBar();

export const motion: Motion = {
  props: [bar],
  always: { pose: { ...straightWrists, hipOut: -2, knee: 8, ankle: -30 } },
  keys: [
    {
      name: 'hanging',
      base: hangingFrom(bar.height),
      pose: { armRaise: 168, armPlane: 85, pronate: 10, elbow: 8, shrug: 8, hipFlex: 10, lean: -3 },
      place: { hand: { grip: bar.handle, thumb: 'out', x: 21 } },
    },
    {
      name: 'chin over the bar',
      pose: { ...bladesDown, lean: -12, upperFlex: -6, hipFlex: 10, neckFlex: 12, armRaise: 28, armPlane: 75 },
      place: { chin: { y: bar.height + 4 } },
    },
  ],
  view: { around: 154, above: 8, focus: upperBody },
  formView: { around: 48, above: 6 },
};
