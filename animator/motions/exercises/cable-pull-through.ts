import { cableTower, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const tower = cableTower({ attachment: 'rope', height: 20, from: [0, -80] });

export const motion: Motion = {
  props: [tower],
  braced: true,
  always: {
    pose: { ...flatBack, elbow: 5, wrist: 0, shoulderForward: 6 },
    place: { hand: { grip: tower.handle, x: 6, faces: 'in' } },
  },
  keys: [
    {
      name: 'standing',
      effort: 0.6,
      base: standing({ x: 26, toesOut: 14 }),
      pose: { lean: 3, knee: 6 },
      place: { pelvis: { z: 8 }, hand: { z: 23 } },
    },
    { name: 'hinged', pose: { lean: 68, knee: 36, neckFlex: -10 }, place: { knee: { x: 22, z: 5 }, hand: { z: -6 } } },
  ],
  view: { around: 115, above: 8 },
  formView: { around: 60, above: 8 },
};
