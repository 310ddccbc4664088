import { barbell, type Motion } from '../../motion';
import { standingCurl, upperBody } from '../shared/arm-work';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar],
  always: { place: { hand: { grip: bar.handle, thumb: 'in', x: 22 } } },
  keys: standingCurl(172),
  view: { around: 44, above: 12, focus: upperBody },
  formView: { around: -55, above: 8 },
};
