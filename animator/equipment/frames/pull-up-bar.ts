import { rail } from '../parts/contacts';
import { post, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { beam, bothSides, framed, grip } from '../parts/solids';

const HALF_WIDTH = 66;
const BEHIND = -42;

/** A bar across the stage over the origin, held out from uprights that stand clear of the body. */
export function pullUpBar(options: Placement & { height?: number } = {}) {
  const { height = 232 } = options;
  const fixed = [
    framed(grip([-45, height, 0], [45, height, 0], 'steel')),
    ...bothSides((out) => {
      const x = out * HALF_WIDTH;
      return [
        grip([out * 45, height, 0], [x + out * 4, height, 0], 'steel'),
        post([x, height + 4, BEHIND], { width: 7 }),
        beam([x, height, BEHIND], [x, height, 5], { width: 5, depth: 6 }),
        beam([x, height - 34, BEHIND], [x, height - 1, -10], { width: 4 }),
        ...skid([x, BEHIND - 30], [x, 45]),
      ];
    }),
    tie([-HALF_WIDTH, BEHIND], [HALF_WIDTH, BEHIND]),
  ];
  const handle = rail('pull-up bar', [-58, height, 0], [58, height, 0]);
  return placed('pull-up bar', options, { fixed }, { handle, height });
}
