import { cableTower, standing, type Motion } from '../../motion';
import { firmWrists, stillTrunk, upperBody } from '../shared/arm-work';

const tower = cableTower({ attachment: 'bar' });

export const motion: Motion = {
  props: [tower],
  always: {
    pose: { ...stillTrunk(12), ...firmWrists, knee: 12 },
    place: { pelvis: { z: -6 }, hand: { grip: tower.handle, thumb: 'in', x: 18 }, arm: { points: [0.08, -1, 0.1] } },
  },
  keys: [
    { name: 'bar at the chest', base: standing({ x: 13 }), pose: { pronate: 170, elbow: 112 } },
    { name: 'arms straight', pause: 0.25, pose: { elbow: 7 } },
  ],
  view: { around: 125, above: 8, focus: upperBody },
  formView: { around: -62, above: 8 },
};
