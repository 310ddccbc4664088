import type { Piece } from '../prop';
import { along, atY, beam, towards, type Point, type Section } from './solids';

/** The height of the middle of a beam that lies on the floor. */
export const BASE = 3.2;

/** A beam on the floor, with a rubber shoe at each end. */
export function skid([x1, z1]: readonly [number, number], [x2, z2]: readonly [number, number]): Piece[] {
  const from: Point = [x1, BASE, z1];
  const to: Point = [x2, BASE, z2];
  const direction = towards(from, to);
  const across: Point = [direction.z, 0, -direction.x];
  const shoe = (end: Point) =>
    beam(along(end, direction, -3), along(end, direction, 3), { width: 8, depth: 2 * BASE, finish: 'rubber', across });
  return [beam(from, to, { width: 7, depth: 5, across }), shoe(from), shoe(to)];
}

/** A skid that runs across the prop. */
export const crossFoot = (z: number, width = 50) => skid([-width / 2, z], [width / 2, z]);

/** A beam on the floor that joins two others. */
export const tie = ([x1, z1]: readonly [number, number], [x2, z2]: readonly [number, number]) =>
  beam([x1, BASE, z1], [x2, BASE, z2], { width: 6.4, depth: 4.6, across: [z2 - z1, 0, x1 - x2] });

/** An upright from the base to `top`. */
export const post = (top: Point, section?: Section) => beam(atY(top, BASE), top, section);
