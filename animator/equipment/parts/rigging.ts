import type { Piece } from '../prop';
import { along, disc, rod, soft, towards, turned, vec, type Point, type Profile } from './solids';

export const PULLEY_RADIUS = 5;

// prettier-ignore
const SHEAVE: Profile = [
  [0, -1.3], [5.4, -1.3], [5.8, -1.1], [5.8, -0.7], [PULLEY_RADIUS - 0.3, 0], [5.8, 0.7], [5.8, 1.1], [5.4, 1.3], [0, 1.3],
];

export const pulley = (centre: Point, axle: Point): Piece[] => [
  turned(SHEAVE, centre, axle, 'iron'),
  disc(centre, axle, 1.4, 4.4, 'steel'),
];

export const cable = (from: Point, to: Point) => soft(rod(from, to, 0.4, 'cable', 8));

/** Where a cable that runs over (1) or under (−1) a wheel leaves it for `target`. */
export function leaving(wheel: Point, axle: Point, target: Point, over: 1 | -1, radius = PULLEY_RADIUS) {
  const wrap = Math.acos(Math.min(1, radius / vec(wheel).distanceTo(vec(target))));
  return along(wheel, towards(wheel, target).applyAxisAngle(vec(axle), over * wrap), radius);
}
