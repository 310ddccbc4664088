import { chestPress, type Motion } from '../../motion';
import { machinePress } from '../shared/presses';

export const motion: Motion = machinePress(chestPress(), [-0.1, 0.15, 1]);
