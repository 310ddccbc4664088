import { plane, rail, spot } from '../parts/contacts';
import { BASE, post, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { beam, beams, box, FORWARD, grip, UP } from '../parts/solids';
import { pair } from '../parts/tracks';
import { pad } from '../parts/upholstery';

const ARM_REST = 132;
const BACK = -13;
const FRAME = BACK - 10;

/** A back pad and forearm rests, high enough for the legs to hang. */
export function captainsChair(options: Placement = {}) {
  const x = 25;
  const under = ARM_REST - 9.5;
  const fixed = [
    ...pad([0, 140, BACK], FORWARD, 30, 62),
    ...[under, 160].flatMap((y) =>
      beams(
        [
          [-x, y, FRAME],
          [x, y, FRAME],
        ],
        { width: 5 },
      ),
    ),
    tie([-x, FRAME], [x, FRAME]),
    ...pair(
      post([x, 165, FRAME]),
      ...skid([x, FRAME - 42], [x, 48]),
      beam([x, BASE, FRAME - 36], [x, 95, FRAME], { width: 4 }),
      beam([x, under, FRAME], [x, under, 36], { width: 5 }),
      ...pad([x, ARM_REST, 6], UP, 12, 30),
      grip([x - 1, under, 33], [x - 1, ARM_REST + 14, 33]),
      box([10, 3, 18], [x + 2, 32, FRAME + 11], 'rubber'),
    ),
  ];
  return placed(
    "captain's chair",
    options,
    { fixed },
    {
      back: plane('back pad', [0, 0, BACK], FORWARD),
      armRests: plane('arm rests', [0, ARM_REST, 0], UP),
      handle: rail('upright grips', [x - 1, ARM_REST + 2, 33], [x - 1, ARM_REST + 9, 33]),
      hip: spot([0, ARM_REST - 15.5, 0]),
    },
  );
}
