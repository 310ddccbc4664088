import { cableTower, type Motion } from '../../motion';
import { standingCurl, upperBody } from '../shared/arm-work';

const tower = cableTower({ attachment: 'bar', height: 14, from: [0, 62] });

export const motion: Motion = {
  props: [tower],
  always: { place: { hand: { grip: tower.handle, thumb: 'out', x: 21 } } },
  keys: standingCurl(0),
  view: { around: 60, above: 8, focus: upperBody },
  formView: { around: -80, above: 8 },
};
