import { chestPress, type Motion } from '../../motion';
import { machinePress } from '../shared/presses';

export const motion: Motion = {
  ...machinePress(chestPress({ path: 'incline' }), [-0.1, 0.65, 0.75]),
  view: { around: 3, above: 16 },
};
