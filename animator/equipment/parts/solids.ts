// The plain solids that everything else is made from.
import { Matrix4, Quaternion, Vector3 } from 'three';
import { HANDLE_RADIUS } from '../../rig/hand-shapes';
import { radians, type Vec3 } from '../../rig/maths';
import { MIRROR, SIDES, type Side } from '../../rig/skeleton';
import type { Finish, Piece } from '../prop';

export type Point = Vec3 | Vector3;
export type Profile = readonly (readonly [radius: number, y: number])[];

export const ACROSS: Vec3 = [1, 0, 0];
export const UP: Vec3 = [0, 1, 0];
export const FORWARD: Vec3 = [0, 0, 1];

/** Always a fresh vector, safe to change. */
export const vec = (point: Point) => (point instanceof Vector3 ? point.clone() : new Vector3(...point));
export const along = (from: Point, direction: Point, distance: number) =>
  vec(from).addScaledVector(vec(direction), distance);
export const towards = (from: Point, to: Point) => vec(to).sub(vec(from)).normalize();
export const between = (from: Point, to: Point, share = 0.5) => vec(from).lerp(vec(to), share);
export const atX = (point: Point, x: number) => vec(point).setX(x);
export const atY = (point: Point, y: number) => vec(point).setY(y);
/** The direction that is `angle` degrees above straight ahead: 90 is up and 180 is back. */
export const pitched = (angle: number) => new Vector3(0, Math.sin(radians(angle)), Math.cos(radians(angle)));

/** Builds the left (`out` is 1) and then the right (`out` is −1). */
export const bothSides = (build: (out: 1 | -1, side: Side) => Piece | Piece[]) =>
  SIDES.flatMap((side) => build(MIRROR[side], side));

/** Turns a shape's y onto `axis`, with its x as near to `across` as it can be. */
function orientation(axis: Point, across: Point) {
  const y = vec(axis).normalize();
  const z = vec(across).cross(y);
  if (z.lengthSq() < 1e-6) return new Quaternion().setFromUnitVectors(vec(UP), y).toArray();
  z.normalize();
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(y.clone().cross(z), y, z)).toArray();
}

export interface Lie {
  /** Where the box's own y points. */
  up?: Point;
  /** Roughly where its own x points. */
  across?: Point;
  rounding?: number;
}

export function box(size: Vec3, centre: Point, finish: Finish, lie: Lie = {}): Piece {
  const { up = UP, across = ACROSS, rounding = 0.6 } = lie;
  return {
    shape: { kind: 'box', size, rounding: Math.min(rounding, Math.min(...size) / 2) },
    position: vec(centre).toArray(),
    rotation: orientation(up, across),
    finish,
  };
}

/** Rounded, so that a rigid part has the same shape on every frame. */
const lengthOf = (from: Point, to: Point) => Math.round(vec(from).distanceTo(vec(to)) * 100) / 100;

export function rod(from: Point, to: Point, radius: number, finish: Finish = 'steel', sides?: number): Piece {
  return {
    shape: { kind: 'cylinder', radius, length: lengthOf(from, to), sides },
    position: between(from, to).toArray(),
    rotation: orientation(towards(from, to), ACROSS),
    finish,
  };
}

/** A short cylinder about its middle. */
export const disc = (centre: Point, axis: Point, radius: number, thickness: number, finish: Finish) =>
  rod(along(centre, axis, -thickness / 2), along(centre, axis, thickness / 2), radius, finish);

export function turned(profile: Profile, centre: Point, axis: Point, finish: Finish, facets?: Facets): Piece {
  return {
    shape: { kind: 'turned', profile, sides: facets?.sides },
    position: vec(centre).toArray(),
    rotation: orientation(axis, facets?.across ?? ACROSS),
    finish,
  };
}

interface Facets {
  sides: number;
  across: Point;
}

/** A cylinder with rounded rims, from its bottom to its top. */
export function roundedProfile(radius: number, length: number, rim: number): Profile {
  const corner = [0, 30, 60, 90].map((angle) => {
    const { y: sin, z: cos } = pitched(angle);
    return [radius - rim + rim * sin, rim - length / 2 - rim * cos] as const;
  });
  const lower = rim < radius ? [[0, -length / 2] as const, ...corner] : corner;
  return [...lower, ...lower.toReversed().map(([r, y]) => [r, -y] as const)];
}

/** A rod with ball ends, so that a chain of them bends without gaps. */
export const capsule = (from: Point, to: Point, radius: number, finish: Finish = 'steel') =>
  turned(roundedProfile(radius, lengthOf(from, to) + 2 * radius, radius), between(from, to), towards(from, to), finish);

const legs = (path: readonly Point[]) => path.slice(1).map((to, i) => [path[i], to] as const);

/** Round tube, bent at each point of its path. */
export const tube = (path: readonly Point[], radius: number, finish: Finish = 'frame') =>
  legs(path).map(([from, to]) => capsule(from, to, radius, finish));

export interface Section {
  width?: number;
  depth?: number;
  finish?: Finish;
  /** Roughly the direction of its width. */
  across?: Point;
}

/** Box-section steel between two points. */
export function beam(from: Point, to: Point, { width = 6, depth = width, finish = 'frame', across }: Section = {}) {
  return box([width, lengthOf(from, to), depth], between(from, to), finish, {
    up: towards(from, to),
    across,
    rounding: 1,
  });
}

/** Box-section steel, welded at each point of its path. */
export function beams(path: readonly Point[], section: Section = {}) {
  const overlap = (section.depth ?? section.width ?? 6) * 0.35;
  return legs(path).map(([from, to]) => {
    const direction = towards(from, to);
    return beam(along(from, direction, -overlap), along(to, direction, overlap), section);
  });
}

export const held = (piece: Piece): Piece => ({ ...piece, contact: 'held' });
export const soft = (piece: Piece): Piece => ({ ...piece, contact: 'soft' });
export const framed = (piece: Piece): Piece => ({ ...piece, framed: true });

/** The part of a prop that a hand closes round. */
export const grip = (from: Point, to: Point, finish: Finish = 'rubber') => held(rod(from, to, HANDLE_RADIUS, finish));

/** A hand's length of grip about its middle. */
export const handGrip = (centre: Point, axis: Point, length = 14, finish: Finish = 'rubber') =>
  framed(held(disc(centre, axis, HANDLE_RADIUS, length, finish)));
