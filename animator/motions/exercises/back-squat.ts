import { barbell, squatRack, standing, type Motion } from '../../motion';
import { barOnBack } from '../shared/leg-work';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar, squatRack({ at: [0, 40], turn: 180 })],
  always: barOnBack(bar.handle),
  keys: [
    {
      name: 'standing',
      base: standing({ x: 19, toesOut: 20 }),
      pose: { lean: 9, knee: 4, neckFlex: -2 },
      place: { pelvis: { z: 3 } },
    },
    { name: 'bottom', pose: { lean: 38, neckFlex: -14 }, place: { pelvis: { y: 45 }, knee: { x: 26, z: 21 } } },
  ],
  view: { around: 55, above: 8 },
  formView: { around: 124, above: 8 },
};
