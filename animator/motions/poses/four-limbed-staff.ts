import { plank, type Motion } from '../../motion';
import { highPlank, straightBody } from '../shared/face-down';

export const motion: Motion = {
  range: 'advanced',
  view: { around: 76, above: 8 },
  always: { pose: straightBody },
  keys: [
    { ...highPlank, base: plank({ hands: 36 }), pose: { ...highPlank.pose, ankle: 36 } },
    { name: 'forward on the toes', through: true, seconds: 1.1, pose: { elbow: 36, ankle: 8 } },
    {
      name: 'hovering',
      seconds: 2,
      pose: { ankle: -10, neckFlex: -8, shrug: -3 },
      place: { arm: { points: [0.08, -0.1, -1] } },
    },
  ],
};
