import { cableTower, standing, type Motion } from '../../motion';
import { firmWrists, stillTrunk, upperBody } from '../shared/arm-work';

const tower = cableTower({ attachment: 'rope' });

export const motion: Motion = {
  props: [tower],
  always: {
    pose: { ...stillTrunk(12), ...firmWrists, knee: 12 },
    place: { hand: { grip: tower.handle }, arm: { points: [0.1, -1, 0.1] } },
  },
  keys: [
    { name: 'hands together', base: standing({ x: 13 }), pose: { elbow: 114, pronate: 90 }, place: { hand: { x: 6 } } },
    { name: 'ends apart', pause: 0.25, pose: { elbow: 7, armTurn: -18, pronate: 105 }, place: { hand: { x: 23 } } },
  ],
  view: { around: -118, above: 8, focus: upperBody },
  formView: { around: 55, above: 8 },
};
