import { standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

export const motion: Motion = {
  always: { pose: flatBack },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 18, toesOut: 16 }),
      pose: { lean: 2, knee: 3 },
      place: { pelvis: { z: 2 } },
    },
    {
      name: 'bottom',
      hands: 'prayer',
      pose: { lean: 36, neckFlex: -22, armRaise: 120, armPlane: 86, elbow: 4 },
      place: { pelvis: { y: 47 }, knee: { x: 23.5, z: 19 }, hand: { faces: 'down' } },
    },
  ],
  view: { around: -40, above: 10 },
  formView: { around: 95, above: 8 },
};
