import { plane } from './parts/contacts';
import { UP } from './parts/solids';

export const floor = plane('floor', [0, 0, 0], UP);
