// One machine, sat in either way round: its arms swing about upright axles over the shoulders.
import { radians } from '../../rig/maths';
import { spot } from '../parts/contacts';
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable } from '../parts/rigging';
import { backedSeat, chestPad, stool } from '../parts/seating';
import { along, atY, beams, disc, handGrip, held, rod, UP, vec } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { carryPair, guidedHandle, hinge, pair } from '../parts/tracks';
import type { Piece } from '../prop';
import { outriggers } from './outriggers';

const AXLE_HEIGHT = 178;
const GRIP_HEIGHT = 100;
/** From the shoulder to the grip with a soft elbow. */
const REACH = 62;

function flyArms(supports: Piece[], shoulderZ: number, stackZ: number) {
  const behind = stackZ < 0;
  const stack = weightStack({ at: [0, stackZ], turn: behind ? 0 : 180, height: AXLE_HEIGHT + 16 });
  const axle = vec([18, AXLE_HEIGHT, shoulderZ]);
  /** The grip's place with the arm this many degrees forward of straight out to the side. */
  const gripAt = (angle: number) =>
    spot(along(atY(axle, GRIP_HEIGHT), [Math.cos(radians(angle)), 0, Math.sin(radians(angle))], REACH));
  const rest = gripAt(0);
  const track = hinge(axle, UP, rest);
  const arm = [
    disc(along(axle, UP, 4), UP, 10, 2, 'iron'),
    disc(along(axle, UP, 3), UP, 2.4, 14, 'steel'),
    ...beams([axle, along(axle, [1, 0, 0], REACH - 18), atY(rest, AXLE_HEIGHT - 22)], {
      width: 4.5,
      across: [0, 0, 1],
    }),
    held(rod(atY(rest, AXLE_HEIGHT - 22), atY(rest, GRIP_HEIGHT + 10), 1.4)),
    handGrip(rest, UP, 22),
  ];
  const frame = [
    ...supports,
    tie([0, 0], [0, stackZ]),
    ...outriggers(along(axle, UP, 9), stackZ),
    ...pair(cable(along(axle, UP, 4).setX(9), stack.outlet)),
  ];
  const built = stackLoaded(frame, stack, {
    pieces: (body) => carryPair(track, arm, (side) => body.grip(side).point),
    drawn: (body) => track.travel(body.grip('L').point) * (behind ? -0.35 : 0.35),
  });
  return { built, gripAt, handle: guidedHandle('fly grips', track, UP) };
}

export function pecDeck(options: Placement = {}) {
  const seat = backedSeat({ incline: 85 });
  const { built, gripAt, handle } = flyArms(seat.pieces, -4, -62);
  return placed('pec deck', options, built, { ...seat.features, handle, start: gripAt(12), end: gripAt(101) });
}

export function reverseFly(options: Placement = {}) {
  const seat = stool();
  const chest = chestPad(seat.features.hip, 4);
  const { built, gripAt, handle } = flyArms([...seat.pieces, ...chest.pieces], 4, 92);
  return placed('reverse fly', options, built, {
    ...seat.features,
    chestPad: chest.surface,
    handle,
    start: gripAt(95),
    end: gripAt(3),
  });
}
