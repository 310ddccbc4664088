// Seated machines whose levers are drawn in, with the stack in front so that the back shows.
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { chestPad, stool, thighRollers } from '../parts/seating';
import { stackLoaded, weightStack } from '../parts/stack';
import type { Piece } from '../prop';
import { handLevers, type HandLever } from './hand-levers';
import { outriggers } from './outriggers';

function pull(supports: Piece[], stackZ: number, stackHeight: number, lever: Omit<HandLever, 'cableTo'>) {
  const stack = weightStack({ at: [0, stackZ], turn: 180, height: stackHeight });
  const { hub, drive, features } = handLevers({ ...lever, cableTo: stack.outlet });
  const frame = [...supports, tie([0, 0], [0, stackZ]), ...outriggers(hub, stackZ)];
  return { built: stackLoaded(frame, stack, drive), features };
}

/** Upright grips, rowed with the chest on a pad and the trunk leaning 10° forward. */
export function rowMachine(options: Placement = {}) {
  const seat = stool();
  const chest = chestPad(seat.features.hip, 10);
  const { built, features } = pull([...seat.pieces, ...chest.pieces], 112, 200, {
    start: [24, 92, 74],
    end: [26, 80, 25],
    pivotNear: [26, 186, 34],
    gripAxis: [0, 1, -0.15],
    tip: [8, 14, -2],
    crank: [0, 2, 8],
  });
  return placed('row machine', options, built, { ...seat.features, ...features, chestPad: chest.surface });
}

/** Overhand grips that part as they come down. */
export function leverPulldown(options: Placement = {}) {
  const seat = stool();
  const { built, features } = pull([...seat.pieces, ...thighRollers()], 108, 212, {
    start: [30, 175, 12],
    end: [37, 110, 12],
    pivotNear: [33, 141, 96],
    gripAxis: [1, 0, 0],
    tip: [13, 1, 2],
    crank: [0, 9, 3],
  });
  return placed('lever pulldown', options, built, { ...seat.features, ...features });
}
