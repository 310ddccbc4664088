import { allFours, type Motion } from '../../motion';
import { dogShape } from '../shared/face-down';

export const motion: Motion = {
  view: { around: 102, above: 8 },
  always: { pose: { hipTurn: 0 } },
  keys: [
    { name: 'all fours', base: allFours({ hands: 69, tucked: true }), pose: { elbow: 4 } },
    {
      name: 'hips up',
      through: true,
      seconds: 1.9,
      pose: { ...dogShape, armRaise: 150, shrug: 8, knee: 55 },
      place: { knee: 'free' },
    },
    { name: 'downward dog', seconds: 1.8, pose: { ...dogShape, knee: 3, ankle: 28 } },
  ],
};
