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
const CARRIAGE_LENGTH = 18;
const BUMPER_LENGTH = 5;
const COLLAR_LENGTH = 9;

interface SmithMachineOptions extends Placement {
  plates?: PlateSize;
  /** The height of the bar when it rests on the safety stops. */
  minBarHeight?: number;
}

/** The left safety stop: a rubber bumper on a collar that latches to the upright. */
function createSafetyStop(minBarHeight: number) {
  const bumperY = minBarHeight - (CARRIAGE_LENGTH + BUMPER_LENGTH) / 2;
  const collarY = bumperY - (BUMPER_LENGTH + COLLAR_LENGTH) / 2;
  return [
    disc([HALF_WIDTH, bumperY, 0], UP, 3.6, BUMPER_LENGTH, 'rubber'),
    disc([HALF_WIDTH, collarY, 0], UP, 4.2, COLLAR_LENGTH, 'steel'),
    box([3, 5, -UPRIGHT], [HALF_WIDTH, collarY, UPRIGHT / 2], 'steel'),
  ];
}

/** A bar that runs straight up and down over the origin. */
export function smithMachine(options: SmithMachineOptions = {}) {
  const x = HALF_WIDTH;
  const track = slide([0, 0, 0], UP);
  const bar = [
    ...olympicBar(track.rest, ACROSS, options.plates ?? 'medium'),
    ...pair(disc([x, 0, 0], UP, 3.2, CARRIAGE_LENGTH, 'iron'), box([1.2, 3, 11], [x - 4.5, 1, -5], 'iron')),
  ];
  const fixed = [
    ...pair(
      rod([x, BASE, 0], [x, HEIGHT, 0], 1.5),
      ...createSafetyStop(options.minBarHeight ?? 30),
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
