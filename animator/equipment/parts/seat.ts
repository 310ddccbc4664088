import { radians, type Vec3 } from '../../rig/maths';
import { plane } from './contacts';
import { along, pitched } from './solids';
import { PAD_THICKNESS, padBetween } from './upholstery';

/** How far the hip joints are from a pad under the buttocks, or from one behind them. */
export const HIP_ABOVE_SEAT = 12;

export interface SeatShape {
  /** Of the seat, under the hips. */
  height: number;
  /** Degrees of the back from lying flat. */
  incline: number;
  /** Degrees by which the seat's front is raised. */
  tilt?: number;
  /** How far the seat reaches beyond the hips. */
  front?: number;
  backLength?: number;
  seatWidth?: number;
  backWidth?: number;
}

/** A seat and back pad that put the hip joints over the origin, with places under them for a frame. */
export function seatPads(shape: SeatShape) {
  const { height, incline, tilt = 0, front = 24, backLength = 84, seatWidth = 34, backWidth = 28 } = shape;
  const hip: Vec3 = [0, height + HIP_ABOVE_SEAT, 0];
  const [seatward, seatNormal] = [pitched(tilt), pitched(90 + tilt)];
  const [backward, backNormal] = [pitched(180 - incline), pitched(90 - incline)];
  const fold = radians(incline + tilt);
  const behind = HIP_ABOVE_SEAT * Math.tan(fold / 2);
  const hinge = along(along(hip, seatNormal, -HIP_ABOVE_SEAT), seatward, -behind);
  const gap = 0.4 + 3 * Math.sin(fold) ** 2;
  const frameDepth = PAD_THICKNESS + 2.5;
  return {
    pieces: [
      ...padBetween(along(hinge, seatward, 0.4), along(hinge, seatward, behind + front), seatWidth),
      ...padBetween(along(hinge, backward, gap + backLength), along(hinge, backward, gap), backWidth),
    ],
    /** Where a beam runs under the seat, this far from the hinge. */
    underSeat: (distance: number) => along(along(hinge, seatward, distance), seatNormal, -frameDepth),
    /** Where a beam runs behind the back, this far from the hinge. */
    behindBack: (distance: number) => along(along(hinge, backward, distance), backNormal, -frameDepth),
    features: { seat: plane('seat', hinge, seatNormal), back: plane('back pad', hinge, backNormal), hip },
  };
}
