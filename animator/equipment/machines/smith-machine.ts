import { Vector3 } from 'three';
import { throughHands } from '../parts/contacts';
import { BASE, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import type { PlateSize } from '../parts/plates';
import { ACROSS, beams, box, disc, rod, UP, vec } from '../parts/solids';
import { carry, pair, slide } from '../parts/tracks';
import type { BodyView, Handle } from '../prop';
import { olympicBar } from '../weights/barbell';

const HALF_WIDTH = 61;
const HEIGHT = 222;
const UPRIGHT = -16;

/** A bar that runs straight up and down over the origin. */
export function smithMachine(options: Placement & { plates?: PlateSize } = {}) {
  const x = HALF_WIDTH;
  const track = slide([0, 0, 0], UP);
  const bar = [
    ...olympicBar(track.rest, ACROSS, options.plates ?? 'medium'),
    ...pair(disc([x, 0, 0], UP, 3.2, 18, 'iron'), box([1.2, 3, 11], [x - 4.5, 1, -5], 'iron')),
  ];
  const fixed = [
    ...pair(
      rod([x, BASE, 0], [x, HEIGHT, 0], 1.5),
      disc([x, 12, 0], UP, 3, 13, 'rubber'),
      ...beams(
        [
          [x, BASE + 2, UPRIGHT],
          [x, HEIGHT, UPRIGHT],
          [x, HEIGHT, 2],
        ],
        { width: 6, depth: 7 },
      ),
      ...beams(
        [
          [x, BASE + 2, -72],
          [x, 120, UPRIGHT],
        ],
        { width: 4.5 },
      ),
      ...skid([x, -80], [x, 42]),
      ...[50, 72, 94, 116, 138, 160, 182].map((y) => rod([x, y, UPRIGHT], [x, y + 2, UPRIGHT + 9], 0.9)),
    ),
    ...beams([
      [-x, HEIGHT, UPRIGHT],
      [x, HEIGHT, UPRIGHT],
    ]),
    tie([-x, -72], [x, -72]),
  ];
  const handle: Handle = {
    kind: 'handle',
    name: 'Smith bar',
    mount: 'guided',
    locate: (near) => ({ point: new Vector3(near.x, near.y, 0), axis: vec(ACROSS) }),
  };
  const moving = (body: BodyView) => carry(track, bar, throughHands(body).centre);
  return placed('Smith machine', options, { fixed, moving }, { handle });
}
