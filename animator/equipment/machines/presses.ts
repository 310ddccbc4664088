// Seated machines whose levers are pushed away, with the stack behind the seat.
import { tie } from '../parts/frame';
import { placed, type Placement } from '../parts/placement';
import { cable, pulley } from '../parts/rigging';
import type { SeatShape } from '../parts/seat';
import { backedSeat } from '../parts/seating';
import { ACROSS, disc } from '../parts/solids';
import { stackLoaded, weightStack } from '../parts/stack';
import { pair } from '../parts/tracks';
import { handLevers, type HandLever } from './hand-levers';
import { outriggers } from './outriggers';

interface Press extends Omit<HandLever, 'cableTo'> {
  seat: Partial<SeatShape>;
  stackZ: number;
  stackHeight: number;
  /** A lever that rises hauls its cable from a pulley near the floor, this far out. */
  lowPulleyX?: number;
}

function press(name: string, options: Placement, { seat: shape, stackZ, stackHeight, lowPulleyX, ...lever }: Press) {
  const seat = backedSeat(shape);
  const stack = weightStack({ at: [0, stackZ], height: stackHeight });
  const low = lowPulleyX ? stack.point([lowPulleyX, 12, 9]) : undefined;
  const { hub, drive, features } = handLevers({ ...lever, cableTo: low ?? stack.outlet });
  const frame = [
    ...seat.pieces,
    tie([0, seat.rear], [0, stackZ]),
    ...outriggers(hub, stackZ, Math.min(hub.y, stackHeight - 10)),
  ];
  if (low) {
    const middle = low.clone().setX(0);
    frame.push(
      ...pair(...pulley(low, ACROSS)),
      disc(middle, ACROSS, 2, 2 * low.x, 'frame'),
      cable(middle, stack.outlet),
    );
  }
  return placed(name, options, stackLoaded(frame, stack, drive), { ...seat.features, ...features });
}

const HANGING = { gripAxis: [1, 0, 0], tip: [14, 2, 0], crank: [2, 0, 9], stackHeight: 200 } as const;

const CHEST_PRESSES = {
  level: {
    ...HANGING,
    seat: { incline: 80 },
    stackZ: -62,
    start: [33, 96, 12],
    end: [23, 101, 55],
    pivotNear: [33, 188, 22],
  },
  incline: {
    ...HANGING,
    seat: { incline: 62 },
    stackZ: -88,
    start: [33, 102, -1],
    end: [22, 134, 32],
    pivotNear: [33, 180, -48],
    crank: [2, 6, 7],
  },
  decline: {
    ...HANGING,
    seat: { incline: 80 },
    stackZ: -62,
    start: [33, 89, 10],
    end: [23, 76, 48],
    pivotNear: [33, 180, 62],
  },
} satisfies Record<string, Press>;

/** Levers hang from overhead and converge as they are pressed. */
export const chestPress = (options: Placement & { path?: keyof typeof CHEST_PRESSES } = {}) =>
  press('chest press', options, CHEST_PRESSES[options.path ?? 'level']);

export const shoulderPress = (options: Placement = {}) =>
  press('shoulder press', options, {
    seat: { incline: 82 },
    stackZ: -84,
    stackHeight: 170,
    lowPulleyX: 40,
    start: [37, 116, 7],
    end: [28, 173.6, -1],
    pivotNear: [32, 136, -72],
    gripAxis: [1, 0, 0],
    tip: [14, 0, -2],
    crank: [0, 9, 3],
  });

/** The back pad tilts forward, which puts the elbows over the grips within the shoulders' range of extension. */
export const seatedDip = (options: Placement = {}) =>
  press('seated dip', options, {
    seat: { incline: 105, backLength: 50 },
    stackZ: -78,
    stackHeight: 150,
    start: [29, 63, -13],
    end: [28, 41, -2],
    pivotNear: [28, 32, -66],
    gripAxis: [0, -0.22, -1],
    tip: [3, -4, -16],
    crank: [0, -4, 13],
  });
