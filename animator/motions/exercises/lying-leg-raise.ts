import { floor, lyingOnBack, mat, type Motion } from '../../motion';
import { backPressedDown } from '../shared/trunk-work';

export const motion: Motion = {
  props: [mat()],
  always: {
    pose: { ...backPressedDown, knee: 4, hipOut: -2, hipTurn: 0, ankle: -25 },
    place: { heel: 'free', hand: { on: floor, x: 26, points: 'forward' } },
  },
  keys: [
    { name: 'heels hovering', base: lyingOnBack(), effort: 0.5, pose: { hipFlex: -1 } },
    { name: 'legs nearly upright', pose: { hipFlex: 76 } },
  ],
  view: { around: 118, above: 42 },
  formView: { around: 88, above: 8 },
};
