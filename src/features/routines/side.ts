import type { Side } from '@/data/schema';
import { capitalise } from '@/lib/words';

/** "Left side" or "Right side". */
export const formatSide = (side: Side) => `${capitalise(side)} side`;
