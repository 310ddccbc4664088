import { rail } from '../parts/contacts';
import { BASE, crossFoot } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { framed, grip, tube } from '../parts/solids';
import { pair } from '../parts/tracks';

const HALF_WIDTH = 29;

/** Parallel bars along z, either side of the origin. */
export function dipBars(options: Placement & { height?: number } = {}) {
  const { height = 122 } = options;
  const x = HALF_WIDTH;
  const fixed = [
    ...pair(framed(grip([x, height, -34], [x, height, 34]))),
    ...[1, -1].flatMap((end) => [
      ...pair(
        ...tube(
          [
            [x, height, end * 34],
            [x, height - 2, end * 41],
            [x, height - 7, end * 46],
            [x, height - 14, end * 48],
            [x, BASE, end * 48],
          ],
          2.2,
        ),
      ),
      ...crossFoot(end * 48, 86),
    ]),
  ];
  const handle = rail('dip bars', [x, height, -28], [x, height, 28]);
  return placed('dip bars', options, { fixed }, { handle, height, halfWidth: HALF_WIDTH });
}
