import { rail } from '../parts/contacts';
import { BASE, post, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { beam, beams, box, disc, FORWARD, framed, grip } from '../parts/solids';
import { pair } from '../parts/tracks';

const HALF_WIDTH = 57;

/** Two drilled uprights at `z`, with hooks in front that would hold a bar at `hooks`. */
function stands(z: number, height: number, hooks: number) {
  const x = HALF_WIDTH;
  const holes = [-36, -24, -12, 12, 24].filter((offset) => hooks + offset < height - 3);
  return [
    ...pair(
      post([x, height, z], { width: 7 }),
      ...skid([x, z - 42], [x, z + 26]),
      beam([x, BASE, z - 34], [x, Math.min(60, height - 10), z], { width: 4 }),
      box([7.8, 13, 7.8], [x, hooks + 1, z], 'iron'),
      box([5, 1.6, 8], [x, hooks - 2.3, z + 7], 'iron'),
      box([5, 5, 1.4], [x, hooks - 0.6, z + 10.6], 'iron'),
      ...holes.map((offset) => disc([x, hooks + offset, z], FORWARD, 1.1, 7.2, 'rubber')),
    ),
    tie([-x, z - 34], [x, z - 34]),
  ];
}

/** Empty, a step behind the figure. */
export function squatRack(options: Placement & { hooks?: number } = {}) {
  const [z, height] = [-72, 212];
  const fixed = [
    ...stands(z, height, options.hooks ?? 138),
    ...beams(
      [
        [-HALF_WIDTH, height - 5, z],
        [HALF_WIDTH, height - 5, z],
      ],
      { width: 5 },
    ),
  ];
  return placed('squat rack', options, { fixed }, {});
}

/** Empty, behind the shoulders of a figure on an `adjustableBench` of the same incline. */
export function benchUprights(options: Placement & { incline?: number } = {}) {
  const { incline = 0 } = options;
  const hooks = 106 + Math.max(incline, 0) * 0.75;
  const z = -78 + Math.max(incline, 0) * 0.3;
  return placed('bench uprights', options, { fixed: stands(z, hooks + 18, hooks) }, {});
}

/** A bar racked across the stage over the origin, for inverted rows. */
export function lowBar(options: Placement & { height?: number } = {}) {
  const { height = 95 } = options;
  const fixed = [...stands(-7, height + 30, height), framed(grip([-68, height, 0], [68, height, 0], 'steel'))];
  return placed('low bar', options, { fixed }, { handle: rail('low bar', [-48, height, 0], [48, height, 0]), height });
}

/** A rack close behind the figure, with safety arms that reach forward to carry a bar at `barHeight`. */
export function pinRack(options: Placement & { barHeight?: number } = {}) {
  const { barHeight = 50 } = options;
  const [z, y] = [-42, barHeight - 4.5];
  const fixed = [
    ...stands(z, 160, 138),
    ...pair(
      beam([HALF_WIDTH, y, z], [HALF_WIDTH, y, 32], { finish: 'iron' }),
      beam([HALF_WIDTH, y - 22, z], [HALF_WIDTH, y - 1, z + 30], { width: 4, finish: 'iron' }),
      box([6, 10, 1.4], [HALF_WIDTH, y + 2, 32], 'iron'),
      ...skid([HALF_WIDTH, z + 26], [HALF_WIDTH, 36]),
    ),
  ];
  return placed('rack with safety arms', options, { fixed }, { barHeight });
}
