import { plane } from '../parts/contacts';
import { placed, type Placement } from '../parts/placement';
import { box } from '../parts/solids';
import { pair } from '../parts/tracks';

const HEIGHT = 235;
const THICKNESS = 8;
const TURN = { front: 0, left: 90, behind: 180, right: -90 };

/** A stretch of wall whose face is `distance` from the origin, on that side of a figure that faces +z. */
export function wall(options: Pick<Placement, 'at'> & { side: keyof typeof TURN; distance: number; width?: number }) {
  const { side, distance, width = 120 } = options;
  const fixed = [
    box([width, HEIGHT, THICKNESS], [0, HEIGHT / 2, distance + THICKNESS / 2], 'wall'),
    box([width + 0.6, 9, THICKNESS + 0.6], [0, 4.5, distance + THICKNESS / 2], 'frame', { rounding: 0.2 }),
  ];
  return placed(
    'wall',
    { ...options, turn: TURN[side] },
    { fixed },
    { face: plane('wall', [0, 0, distance], [0, 0, -1]), distance },
  );
}

/** An open door frame across the stage. Its near `face`, which looks towards −z, is at z = 0. */
export function doorway(options: Placement & { width?: number } = {}) {
  const { width = 86 } = options;
  const [half, height, trim, depth] = [width / 2, 212, 7, 5];
  const fixed = [
    ...pair(box([trim, height, depth], [half + trim / 2, height / 2, depth / 2], 'wood')),
    box([width + 2 * trim + 3, trim, depth + 2], [0, height + trim / 2, depth / 2], 'wood'),
  ];
  return placed(
    'doorway',
    options,
    { fixed },
    { face: plane('door frame', [0, 0, 0], [0, 0, -1]), postX: half + trim / 2 },
  );
}
