import { clamp } from '../../rig/maths';
import type { BodyView, Piece, Prop } from '../prop';
import { BASE, skid } from './frame';
import { shiftTo, type Placement } from './placement';
import { cable, pulley, PULLEY_RADIUS } from './rigging';
import { ACROSS, beams, box, disc, FORWARD, rod, UP, vec, type Point } from './solids';
import { pair } from './tracks';

const PLATE_PITCH = 4.6;
const RESTING_PLATES = 6;
const LIFTED_PLATES = 5;
const BOTTOM = 11;
const HALF_FRAME = 21;
/** The lifted plates never quite land, so the cable stays taut. */
const PRE_TENSION = 2;

const plateHeight = (index: number) => BOTTOM + (index + 0.5) * PLATE_PITCH;
const plates = (first: number, count: number, lift: number) =>
  Array.from({ length: count }, (_, i) =>
    box([28, PLATE_PITCH - 0.3, 12], [0, plateHeight(first + i) + lift, 0], 'iron', { rounding: 0.8 }),
  );

/** Pin-loaded plates on guide rods in a frame. Its cable leaves over a pulley at the top of its front. */
export function weightStack({ height, ...placement }: Placement & { height: number }) {
  const shift = shiftTo(placement);
  const wheel = height - 10;
  const top = plateHeight(RESTING_PLATES + LIFTED_PLATES - 0.5);
  const fixed = [
    ...pair(
      ...beams(
        [
          [HALF_FRAME, BASE + 2, 0],
          [HALF_FRAME, height - 7, 0],
          [HALF_FRAME - 7, height, 0],
        ],
        { width: 8, depth: 5, across: FORWARD },
      ),
      rod([9, BASE, 0], [9, height, 0], 1),
      disc([9, BOTTOM - 3, 0], UP, 2.8, 6, 'rubber'),
    ),
    ...beams(
      [
        [7 - HALF_FRAME, height, 0],
        [HALF_FRAME - 7, height, 0],
      ],
      { width: 8, depth: 5, across: FORWARD },
    ),
    ...skid([-HALF_FRAME - 9, 0], [HALF_FRAME + 9, 0]),
    ...plates(0, RESTING_PLATES, 0),
    ...pulley([0, wheel, PULLEY_RADIUS], ACROSS),
    box([3.6, 11, 4], [0, wheel + 4, PULLEY_RADIUS - 1], 'frame'),
  ];
  const lifted = (drawn: number) => {
    const lift = clamp(drawn + PRE_TENSION, 0, wheel - top - 12);
    const pin = plateHeight(RESTING_PLATES) + lift;
    return [
      ...plates(RESTING_PLATES, LIFTED_PLATES, lift),
      rod([0, BOTTOM + 4 + lift, 0], [0, top + 6 + lift, 0], 1.1),
      disc([0, pin, 7.5], FORWARD, 1.5, 3, 'steel'),
      cable([0, top + 6 + lift, 0], [0, wheel, 0]),
    ].map(shift.piece);
  };
  /** From the stack's own axes to the prop's. */
  const point = (local: Point) => shift.point(vec(local));
  return { fixed: fixed.map(shift.piece), lifted, point, outlet: point([0, wheel, 2 * PULLEY_RADIUS]) };
}

export type WeightStack = ReturnType<typeof weightStack>;

/** What the figure moves: its pieces, and how far they have hauled the stack up from any fixed zero. */
export interface Drive {
  pieces(body: BodyView, keys: readonly BodyView[]): Piece[];
  drawn(body: BodyView, keys: readonly BodyView[]): number;
}

/** A frame, a stack and what lifts it. The stack is lowest at the key that draws the least cable. */
export function stackLoaded(
  frame: Piece[],
  stack: WeightStack,
  drive: Drive,
): Required<Pick<Prop, 'fixed' | 'moving'>> {
  return {
    fixed: [...frame, ...stack.fixed],
    moving: (body, keys) => {
      const least = Math.min(...keys.map((key) => drive.drawn(key, keys)));
      return [...drive.pieces(body, keys), ...stack.lifted(drive.drawn(body, keys) - least)];
    },
  };
}
