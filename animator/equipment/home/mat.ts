import { placed, type Placement } from '../parts/placement';
import { box } from '../parts/solids';

const THICKNESS = 0.8;

/** An exercise mat along z. Its top is the floor, so motions rest on `floor`. */
export function mat(options: Placement & { length?: number; width?: number } = {}) {
  const { length = 190, width = 68 } = options;
  const sheet = box([width, THICKNESS, length], [0, -THICKNESS / 2, 0], 'mat', { rounding: 0.3 });
  return placed('mat', options, { fixed: [sheet] }, {});
}
