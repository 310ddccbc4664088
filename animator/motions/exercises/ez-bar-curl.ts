import { ezBar, type Motion } from '../../motion';
import { standingCurl, upperBody } from '../shared/arm-work';

const bar = ezBar();
const [long, curled] = standingCurl(20);

export const motion: Motion = {
  props: [bar],
  cycle: true,
  always: { place: { hand: { grip: bar.handle, thumb: 'out', x: 20 } } },
  keys: [
    { ...long, seconds: 1.6, pause: 0.1 },
    { ...curled, seconds: 1.1 },
  ],
  view: { around: -18, above: 14, focus: upperBody },
  formView: { around: 50, above: 8 },
};
