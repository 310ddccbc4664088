import type { Vec3 } from '../../rig/maths';
import { plane } from '../parts/contacts';
import { placed, type Placement } from '../parts/placement';
import { box, framed, UP } from '../parts/solids';

const BLOCK = { low: [15, 10, 23], middle: [10, 15, 23], high: [10, 23, 15] } satisfies Record<string, Vec3>;

/** A cork block on one of its three faces, centred on the origin. */
export function block(options: Placement & { stand?: keyof typeof BLOCK } = {}) {
  const size = BLOCK[options.stand ?? 'high'];
  const [, height] = size;
  const fixed = [framed(box(size, [0, height / 2, 0], 'cork', { rounding: 1 }))];
  return placed('block', options, { fixed }, { top: plane('block', [0, height, 0], UP), height });
}

const FOLDS = 3;

/** A folded blanket, centred on the origin. */
export function blanket(options: Placement & { height?: number; width?: number; depth?: number } = {}) {
  const { height = 6, width = 60, depth = 40 } = options;
  const fold = height / FOLDS;
  const fixed = [
    ...Array.from({ length: FOLDS }, (_, i) =>
      box([width - i * 0.6, fold, depth - 2], [0, (i + 0.5) * fold, -1], 'cloth', { rounding: fold / 2 }),
    ),
    box([width, height, depth / 2], [0, height / 2, depth / 4], 'cloth', { rounding: height / 2 }),
  ];
  return placed('blanket', options, { fixed }, { top: plane('blanket', [0, height, 0], UP), height });
}
