import type { Motion } from '../../motion';
import { turningOut, WARRIOR_WIDTH_CM, warriorTwo } from '../shared/wide-stance';

export const motion: Motion = {
  lit: { adductors: 'both', 'side-shoulder': 'both' },
  view: { around: 10, above: 8 },
  keys: [...turningOut(WARRIOR_WIDTH_CM), { ...warriorTwo, seconds: 2 }],
};
