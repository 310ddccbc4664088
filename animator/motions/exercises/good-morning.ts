import { barbell, squatRack, standing, type Motion } from '../../motion';
import { barOnBack } from '../shared/leg-work';

const bar = barbell({ plates: 'small' });

export const motion: Motion = {
  props: [bar, squatRack({ at: [0, 22], turn: 180 })],
  always: barOnBack(bar.handle),
  keys: [
    {
      name: 'standing',
      base: standing({ x: 13 }),
      pose: { lean: 8, knee: 6, neckFlex: -2 },
      place: { pelvis: { z: 3 } },
    },
    { name: 'bowed', pose: { lean: 72, knee: 24, neckFlex: -10 }, place: { pelvis: { z: -21 } } },
  ],
  view: { around: 93, above: 3 },
  formView: { around: -83, above: 21 },
};
