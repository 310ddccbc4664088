import type { Piece } from '../prop';
import { ACROSS, along, between, box, roundedProfile, towards, turned, vec, type Point } from './solids';

export const PAD_THICKNESS = 7;

/** A cushion on its board. `face` is the middle of the side that the body touches. */
export function pad(face: Point, normal: Point, width: number, length: number, across: Point = ACROSS): Piece[] {
  const lie = { up: normal, across };
  return [
    box([width, 6, length], along(face, normal, -3), 'pad', { ...lie, rounding: 2.6 }),
    box([width - 4, 1.6, length - 4], along(face, normal, 0.8 - PAD_THICKNESS), 'iron', lie),
  ];
}

/** A pad whose face runs between two points. Seen from the left, it faces up when `to` is ahead of `from`. */
export function padBetween(from: Point, to: Point, width: number) {
  const normal = towards(from, to).cross(vec(ACROSS));
  return pad(between(from, to), normal, width, vec(from).distanceTo(vec(to)));
}

export const ROLLER_RADIUS = 5.5;

/** A foam roller. */
export const roller = (centre: Point, length: number, axis: Point = ACROSS, radius = ROLLER_RADIUS) =>
  turned(roundedProfile(radius, length, 1.8), centre, axis, 'pad');
