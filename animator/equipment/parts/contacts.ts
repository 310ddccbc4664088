import { Line3, Plane, Vector3 } from 'three';
import { onSide } from '../../rig/body-view';
import type { Vec3 } from '../../rig/maths';
import type { BoneName, Side } from '../../rig/skeleton';
import type { BodyView, Handle, Surface } from '../prop';
import { between, towards, vec, type Point } from './solids';

/** The same place on that side, given its place on the left. */
export const sided = (point: Point, side: Side) => vec(onSide(vec(point).toArray(), side));

/** A still, flat surface. */
export function plane(name: string, through: Point, normal: Point): Surface {
  const flat = new Plane().setFromNormalAndCoplanarPoint(vec(normal).normalize(), vec(through));
  return {
    kind: 'surface',
    name,
    locate: (near) => ({ point: flat.projectPoint(near, new Vector3()), normal: flat.normal.clone() }),
  };
}

/** A still, straight handle. The left hand may hold it from `from` to `to`, and the right in their mirror image. */
export function rail(name: string, from: Point, to: Point): Handle {
  const lines = { L: new Line3(vec(from), vec(to)), R: new Line3(sided(from, 'R'), sided(to, 'R')) };
  return {
    kind: 'handle',
    name,
    mount: 'fixed',
    locate: (near, side) => ({
      point: lines[side].closestPointToPoint(near, true, new Vector3()),
      axis: towards(lines[side].start, lines[side].end),
    }),
  };
}

export const loose = (name: string): Handle => ({ kind: 'handle', name, mount: 'loose' });
export const carriedBar = (name: string, slant?: number): Handle => ({ kind: 'handle', name, mount: 'bar', slant });

/** The line through both closed hands: its middle, its direction to the left hand and half its length. */
export function throughHands(body: BodyView) {
  const [left, right] = [body.grip('L').point, body.grip('R').point];
  return { centre: between(left, right), axis: towards(right, left), reach: left.distanceTo(right) / 2 };
}

/** A position in the plain form that motions read. */
export const spot = (point: Point): Vec3 => vec(point).toArray();

/** A point that rides on a bone, given by its offset from the bone's joint when the figure stands. */
export const riding = (body: BodyView, bone: BoneName, offset: Vec3) =>
  body.joint(bone).add(body.direction(bone, offset));
