import { type Motion } from '../../motion';
import { hipsDown, hipsUp } from '../shared/leg-work';

export const motion: Motion = {
  mat: true,
  always: { place: { knee: { x: 10.5 } } },
  keys: [
    { name: 'lying', base: hipsDown },
    { name: 'bridge', pause: 0.5, ...hipsUp },
  ],
  view: { around: -80, above: 8 },
  formView: { around: 115, above: 20 },
};
