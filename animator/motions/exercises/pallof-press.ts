import { cableTower, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { midriff } from '../shared/trunk-work';

const tower = cableTower({ attachment: 'sharedHandle', height: 128, from: [-100, 30] });

export const motion: Motion = {
  props: [tower],
  always: {
    pose: { ...flatBack, lean: 6, knee: 20 },
    place: { hand: { grip: tower.handle, thumb: 'up', x: 3.5 }, pelvis: { z: -3 } },
  },
  keys: [
    {
      name: 'at the breastbone',
      base: standing({ x: 19 }),
      pause: 0.3,
      effort: 0.3,
      pose: { armRaise: 22, armPlane: 10, elbow: 120 },
      place: { hand: { y: 124, z: 23 } },
    },
    {
      name: 'pressed out',
      seconds: 1.2,
      pause: 1.1,
      pose: { elbow: 10, pronate: 80, shoulderForward: 8 },
      place: { hand: { y: 128 } },
    },
  ],
  view: { around: 35, above: 2, focus: midriff },
  formView: { around: 42, above: 20 },
};
