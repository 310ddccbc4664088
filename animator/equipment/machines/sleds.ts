// Plate-loaded sleds on sloping rails.
import type { Vector3 } from 'three';
import { plane, spot } from '../parts/contacts';
import { post, skid, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { loadedSleeve } from '../parts/plates';
import { seatWithGrips } from '../parts/seating';
import { ACROSS, along, atX, beam, beams, between, box, framed, pitched, rod, type Point } from '../parts/solids';
import { carry, movingSurface, pair, slide } from '../parts/tracks';
import { pad } from '../parts/upholstery';
import type { BodyView } from '../prop';
import { shoulderYoke } from './shoulder-yoke';

/** How far the joint at the ball of the foot is above the sole. */
const BALL_ABOVE_SOLE = 1.7;

const crossBeam = (centre: Point, half: number, across: Point) =>
  beam(atX(centre, -half), atX(centre, half), { width: 5, across });

/** Two rails from `low` to `high`, given on the left, on a frame that stands on the floor. */
function rails(low: Vector3, high: Vector3) {
  const beyond = Math.sign(high.z - low.z) * 10;
  return [
    ...pair(
      rod(low, high, 2.2),
      post(along(low, [0, 1, 0], 3)),
      post(along(high, [0, 1, 0], 3)),
      ...skid([low.x, low.z - beyond], [low.x, high.z + beyond]),
      beam(between(low, high, 0.02).setY(low.y - 8), high.clone().setY(high.y - 14), { width: 5 }),
    ),
    crossBeam(high, high.x, [0, 1, 0]),
    ...[low, high].map(({ x, z }) => tie([-x, z], [x, z])),
  ];
}

/** A carriage between two points of the left rail, with plates on a bar at `load`. */
const carriage = (from: Vector3, to: Vector3, load: Vector3) => [
  ...pair(
    beam(from, to, { width: 7, finish: 'iron' }),
    beam(between(from, to), atX(load, from.x), { width: 5 }),
    ...loadedSleeve(atX(load, from.x + 8), ACROSS, 22, ['full', 'full']),
  ),
  rod(atX(load, -from.x - 6), atX(load, from.x + 6), 2.5, 'frame'),
];

/** A reclined seat below a sled that the feet push up 45° rails. */
export function legPress(options: Placement = {}) {
  const seat = seatWithGrips({ height: 40, incline: 27, tilt: 35, front: 12, seatWidth: 40, backWidth: 38 });
  const { hip } = seat.features;
  const [uphill, above, normal, toeward] = [pitched(45), pitched(135), pitched(212), pitched(122)];
  const at = (x: number, up: number, over: number) => along(along(hip, uphill, up), above, over).setX(x);
  const foot = at(15, 90, 4);
  const onPlate = (toward: number, behind: number) => along(along(foot, toeward, toward), normal, -behind).setX(0);
  const track = slide(along(foot, normal, BALL_ABOVE_SOLE), uphill, normal);
  const sled = [
    framed(box([68, 2, 46], onPlate(7, 1), 'iron', { up: normal })),
    ...pair(
      ...beams([onPlate(22, 4.5).setX(28), at(28, 88, -28)], { width: 5 }),
      beam(onPlate(20, 5).setX(28), at(28, 122, -4), { width: 4 }),
    ),
    ...carriage(at(28, 84, -30), at(28, 130, -30), at(0, 122, -4)),
  ];
  const fixed = [...seat.pieces, ...rails(at(28, 8, -30), at(28, 150, -30)), tie([0, 0], [0, 24])];
  const moving = (body: BodyView) => carry(track, sled, body.joint('toesL'));
  return placed(
    'leg press',
    options,
    { fixed, moving },
    {
      ...seat.features,
      plate: movingSurface('foot plate', slide(foot, uphill), normal),
    },
  );
}

/** The sled carries the back and shoulders and follows the hips. The trunk leans back 35°. */
export function hackSquat(options: Placement = {}) {
  const [uphill, front, normal] = [pitched(125), pitched(35), pitched(118)];
  const top = spot([0, 84, -22]);
  const at = (x: number, up: number, before: number) => along(along(top, uphill, up), front, before).setX(x);
  const track = slide(top, uphill);
  const yoke = shoulderYoke(at, -22);
  const sled = [
    ...pad(at(0, 38, -12), front, 38, 96),
    ...yoke.pieces,
    ...[0, 58].map((up) => crossBeam(at(0, up, -22), 26, front)),
    ...carriage(at(24, -6, -27), at(24, 64, -27), at(0, 14, -40)),
  ];
  const foot = along(at(16, -78, 32), normal, -8);
  const deck = along(along(foot, normal, -1), pitched(28), 6).setX(0);
  const fixed = [
    ...rails(at(24, -68, -27), at(24, 84, -27)),
    framed(box([70, 2, 52], deck, 'iron', { up: normal })),
    ...pair(
      ...[-18, 18].map((ahead) => post(along(along(deck, pitched(28), ahead), normal, -2).setX(24))),
      ...skid([24, 8], [24, deck.z + 26]),
    ),
  ];
  const moving = (body: BodyView) => {
    const carried = track.follow(body.joint('thighL'));
    return [...sled.map(carried.piece), ...yoke.grips(body, carried)];
  };
  return placed(
    'hack squat',
    options,
    { fixed, moving },
    {
      back: { ...plane('back pad', at(0, 0, -12), front), moves: true },
      plate: plane('foot plate', foot, normal),
      handle: yoke.handle,
      foot: spot(foot),
      start: top,
      end: spot(at(0, -38, 0)),
    },
  );
}
