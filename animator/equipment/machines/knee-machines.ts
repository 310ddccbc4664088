import { plane, rail, spot } from '../parts/contacts';
import { crossFoot, post, tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { seatWithGrips } from '../parts/seating';
import { along, beams, grip, pitched, tube, UP, vec, type Point } from '../parts/solids';
import { pair } from '../parts/tracks';
import { padBetween } from '../parts/upholstery';
import type { Piece } from '../prop';
import { rollerArm, rotary } from './rotary';

/**
 * A roller just above the ankles: on the shins (−1) to straighten the knees, or behind them (1) to bend them. It is
 * built for shins at `pitch`, and its stroke must stay within half a turn of that.
 */
function shinLever(knee: Point, sense: 1 | -1, frame: Piece[], stackZ: number, pitch = -90) {
  const below = (down: number, forward: number) =>
    along(along(knee, pitched(pitch), down), pitched(pitch + 90), forward);
  const lever = rollerArm(knee, sense < 0 ? below(34, 9.2) : below(35, -9));
  return rotary({ pivot: knee, driver: (body) => body.joint('footL'), rest: below(43, 1), lever, sense, frame, stackZ })
    .built;
}

function kneeSeat() {
  const { pieces, features } = seatWithGrips({
    height: 56,
    incline: 76,
    front: 30,
    backLength: 66,
    seatWidth: 40,
    backWidth: 32,
  });
  return { pieces, features: { ...features, knee: spot([8.8, 64, 42.8]) } };
}

export function legExtension(options: Placement = {}) {
  const { pieces, features } = kneeSeat();
  return placed('leg extension', options, shinLever(features.knee, -1, pieces, -8), features);
}

export function seatedLegCurl(options: Placement = {}) {
  const { pieces, features } = kneeSeat();
  const thighClamp = rollerArm(features.knee, [0, 79, 33]);
  return placed('seated leg curl', options, shinLever(features.knee, 1, [...pieces, ...thighClamp], -8), features);
}

/** Face down over a ridge: the trunk and the thighs each slope 12° down from the hips. */
export function lyingLegCurl(options: Placement = {}) {
  const ridge = vec([0, 70, 0]);
  const [headward, footward] = [pitched(-12), pitched(192)];
  const hip = along(ridge, UP, 10.5);
  const knee = spot(along(hip, pitched(193), 43).setX(8.8));
  const under = (direction: Point, distance: number) => along(along(ridge, direction, distance), UP, -9.7);
  const [front, rear] = [under(headward, 52), under(footward, 28)];
  const frame = [
    ...padBetween(ridge, along(ridge, headward, 56), 30),
    ...padBetween(along(ridge, footward, 36), ridge, 42),
    ...beams([front, under(headward, 0), rear], { width: 5 }),
    ...[front, rear].flatMap((top) => [post(top), ...crossFoot(top.z)]),
    tie([0, rear.z], [0, front.z]),
    ...pair(
      ...tube(
        [
          [0, 30, front.z],
          [22, 30, front.z + 4],
          [22, 30, 87],
        ],
        1.5,
      ),
      grip([22, 30, 87], [22, 48, 89]),
    ),
  ];
  return placed('lying leg curl', options, shinLever(knee, 1, frame, 8, 180), {
    chestPad: plane('chest pad', ridge, pitched(78)),
    thighPad: plane('thigh pad', ridge, pitched(102)),
    handle: rail('front grips', [22, 37.2, 87.8], [22, 42.6, 88.4]),
    hip: spot(hip),
    knee,
  });
}
