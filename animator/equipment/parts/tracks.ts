// A moving part is built once, at rest on the figure's left, and a track carries it to wherever the figure pushes it.
import { Quaternion, type Vector3 } from 'three';
import type { Side } from '../../rig/skeleton';
import type { Handle, Piece, Surface } from '../prop';
import { sided } from './contacts';
import { Shift } from './shift';
import { bothSides, vec, type Point } from './solids';

export interface Track {
  /** Where the point that drives the part is when the part is as it was built. */
  rest: Vector3;
  /** Centimetres from `rest` to where the driving point now is, along the track. */
  travel(point: Vector3): number;
  follow(point: Vector3): Shift;
}

/** Turns about an axle, up to half a turn either way. Travel is positive anticlockwise about `axis`. */
export function hinge(pivot: Point, axis: Point, rest: Point): Track {
  const axle = vec(axis).normalize();
  const spoke = (point: Point) => vec(point).sub(vec(pivot)).projectOnPlane(axle);
  const resting = spoke(rest);
  const angle = (point: Point) => Math.atan2(vec(resting).cross(spoke(point)).dot(axle), resting.dot(spoke(point)));
  return {
    rest: vec(rest),
    travel: (point) => angle(point) * resting.length(),
    follow: (point) => {
      const rotation = new Quaternion().setFromAxisAngle(axle, angle(point));
      return new Shift(rotation, vec(pivot).sub(vec(pivot).applyQuaternion(rotation)));
    },
  };
}

/** Runs on straight rails. With `face`, the normal of a plate, the driving point may be anywhere on that plate. */
export function slide(rest: Point, direction: Point, face: Point = direction): Track {
  const travel = (point: Point) => vec(point).sub(vec(rest)).dot(vec(face)) / vec(direction).dot(vec(face));
  return {
    rest: vec(rest),
    travel,
    follow: (point) => new Shift(new Quaternion(), vec(direction).multiplyScalar(travel(point))),
  };
}

export const carry = (track: Track, pieces: readonly Piece[], point: Vector3) => pieces.map(track.follow(point).piece);

function mirrored({ position: [px, py, pz], rotation: [x, y, z, w], ...piece }: Piece): Piece {
  return { ...piece, position: [-px, py, pz], rotation: [x, -y, -z, w] };
}

/** Left-hand pieces and their mirror images. */
export const pair = (...left: Piece[]) => [...left, ...left.map(mirrored)];

/** Carries a left part and its mirror image, each by its own side's driving point. */
export const carryPair = (track: Track, left: readonly Piece[], driver: (side: Side) => Vector3) =>
  bothSides((_, side) => {
    const moved = carry(track, left, sided(driver(side), side));
    return side === 'L' ? moved : moved.map(mirrored);
  });

function nearestOn(track: Track, direction: Point, near: Vector3, side: Side) {
  const shift = track.follow(sided(near, side));
  return [shift.point(track.rest), shift.direction(vec(direction).normalize())].map((found) => sided(found, side));
}

/** A handle at a track's driving point. */
export const guidedHandle = (name: string, track: Track, restingAxis: Point): Handle => ({
  kind: 'handle',
  name,
  mount: 'guided',
  locate: (near, side) => {
    const [point, axis] = nearestOn(track, restingAxis, near, side);
    return { point, axis };
  },
});

/** A plate across the machine that is touched level with a track's driving point. */
export const movingSurface = (name: string, track: Track, restingNormal: Point): Surface => ({
  kind: 'surface',
  name,
  moves: true,
  locate: (near, side) => {
    const [point, normal] = nearestOn(track, restingNormal, near, side);
    return { point: point.setX(near.x), normal };
  },
});
