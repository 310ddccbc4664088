// A constraint says by how much a pose misses it. The solver shrinks the misses; the checks report those that remain.
import { Vector3 } from 'three';
import { degrees } from '../rig/maths';
import type { PosedBody } from './posed-body';

/** What a centimetre or a degree of each kind of miss costs the solver. */
export const MISS_WEIGHT = {
  contact: 4,
  flat: 1,
  slide: 3,
  roll: 0.5,
  spot: 1,
  spotAngle: 0.18,
  grip: 4,
  gripAngle: 0.3,
  position: 1,
  direction: 0.35,
  inside: 4,
  overlap: 1.2,
  balance: 1,
  range: 3,
  angle: 0,
};
export type MissKind = keyof typeof MISS_WEIGHT;

/** How a value changes as a bone moves: by force · its shift + torque · its turn about the stage's origin. */
export interface Lever {
  bone: number;
  force: Vector3;
  torque: Vector3;
}

/** One number that should be zero. It depends on bones through `levers`, or directly on joints through `slopes`. */
export interface Row {
  value: number;
  levers: Lever[];
  slopes?: Record<number, number>;
}

export interface Miss {
  kind: MissKind;
  /** What is amiss, in words: "footL is off the floor". */
  what: string;
  size: number;
  rows: Row[];
}

export type Constraint = (body: PosedBody) => Miss[];

export const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];
const NO_FORCE = new Vector3();

/** For a value that grows as a point on a bone moves along a direction. */
export function lever(bone: number, point: Vector3, direction: Vector3, scale = 1): Lever {
  const force = direction.clone().multiplyScalar(scale);
  return { bone, force, torque: point.clone().cross(force) };
}

export const miss = (kind: MissKind, what: string, rows: Row[]): Miss => ({
  kind,
  what,
  rows,
  size: Math.sqrt(rows.reduce((sum, { value }) => sum + value * value, 0)),
});

/** The angle between a bone's direction and a wanted one, which turns with `wantedBone` if there is one. */
export function turnMiss(
  kind: MissKind,
  what: string,
  bone: number,
  now: Vector3,
  wanted: Vector3,
  wantedBone?: number,
) {
  const rows = AXES.map((axis) => {
    const levers = [{ bone, force: NO_FORCE, torque: now.clone().cross(axis).multiplyScalar(degrees(1)) }];
    if (wantedBone !== undefined) {
      levers.push({ bone: wantedBone, force: NO_FORCE, torque: axis.clone().cross(wanted).multiplyScalar(degrees(1)) });
    }
    return { value: degrees(now.dot(axis) - wanted.dot(axis)), levers };
  });
  return { kind, what, rows, size: degrees(now.angleTo(wanted)) };
}
