import { shoulderPress, type Motion } from '../../motion';
import { machinePress } from '../shared/presses';

export const motion: Motion = machinePress(shoulderPress(), [0, 1, 0.1]);
