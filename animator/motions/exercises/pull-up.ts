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
      pose: { elbow: 6, shrug: 8, hipFlex: 10, lean: -2 },
      place: { hand: { grip: bar.handle, thumb: 'in', x: 33 } },
    },
    {
      name: 'half way',
      through: true,
      seconds: 0.75,
      pose: { ...bladesDown, shrug: -2, lean: -9, upperFlex: -4, elbow: 88, armRaise: 100, armPlane: 42 },
    },
    {
      name: 'chin over the bar',
      seconds: 0.75,
      pose: { ...bladesDown, lean: -11, upperFlex: -6, hipFlex: 10, neckFlex: 8, armRaise: 36, armPlane: 30 },
      place: { chin: { y: bar.height + 4 } },
    },
  ],
  view: { around: 160, above: 8, focus: upperBody },
  formView: { around: 55, above: 6 },
};
