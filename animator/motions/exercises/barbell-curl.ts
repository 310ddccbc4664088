import { barbell, type Motion } from '../../motion';
import { standingCurl, upperBody } from '../shared/arm-work';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar],
  always: { place: { hand: { grip: bar.handle, thumb: 'out', x: 22 } } },
  keys: standingCurl(0),
  view: { around: 46, above: 10, focus: upperBody },
  formView: { around: -55, above: 8 },
};
