// A left upper arm's rotation on the chest, as a swing (lift, sweep) from the middle of its reach and a spin about
// itself. Unlike raise and plane, these have no dead point that an arm can reach, so they solve and blend smoothly.
import { Quaternion, Vector3 } from 'three';
import type { Range } from './joints';
import { degrees, mix, radians, smoothstep } from './maths';

export type Shoulder = [lift: number, sweep: number, spin: number];

const DOWN = new Vector3(0, -1, 0);
const UP = new Vector3(0, 1, 0);
const MIDDLE_PLANE = 40;

function raised(raise: number, plane: number) {
  const axis = new Vector3(-Math.sin(radians(plane)), 0, Math.cos(radians(plane)));
  return new Quaternion().setFromAxisAngle(axis, radians(raise));
}

const MIDDLE = raised(90, MIDDLE_PLANE);
const MIDDLE_DIRECTION = DOWN.clone().applyQuaternion(MIDDLE);
const LIFT_AXIS = MIDDLE_DIRECTION.clone().cross(UP);

/** The arm turns outward as it goes overhead, so spin 0 is the middle of its range at any height. */
const restingSpin = (lift: number) => -10 + 55 * smoothstep(-10, 95, lift);

const axis = new Vector3();
const spun = new Quaternion();

export function shoulderRotation(lift: number, sweep: number, spin: number, target = new Quaternion()) {
  const swing = Math.hypot(lift, sweep);
  axis.copy(LIFT_AXIS).multiplyScalar(lift).addScaledVector(DOWN, sweep).normalize();
  spun.setFromAxisAngle(UP, radians(spin + restingSpin(lift)));
  return target.setFromAxisAngle(axis, radians(swing)).multiply(MIDDLE).multiply(spun);
}

export const armDirection = (lift: number, sweep: number) =>
  DOWN.clone().applyQuaternion(shoulderRotation(lift, sweep, 0));

export function swingTowards(direction: Vector3): [lift: number, sweep: number] {
  const swing = MIDDLE_DIRECTION.clone().cross(direction);
  swing.setLength(degrees(MIDDLE_DIRECTION.angleTo(direction)));
  return [swing.dot(LIFT_AXIS), swing.dot(DOWN)];
}

/** The furthest swing at every 45° round the middle: down, down and back, back, up and back, up, and on across the body. */
const REACH = [108, 130, 92, 86, 103, 102, 98, 100, 108];
const ADVANCED_REACH = 10;

export function swingBeyondReach(lift: number, sweep: number, range: Range) {
  const eighths = Math.min(degrees(Math.atan2(sweep, lift)) / 45 + 4, 7.999);
  const first = Math.floor(eighths);
  const reach = mix(REACH[first], REACH[first + 1], smoothstep(0, 1, eighths - first));
  return Math.hypot(lift, sweep) - reach - (range === 'advanced' ? ADVANCED_REACH : 0);
}

const EASY_SPIN = 35;

/** From the words that motions use. Without `turn`, the arm takes an easy spin. */
export function shoulderFromWords(raise: number, plane: number, turn?: number): Shoulder {
  const rotation = raised(raise, plane);
  const [lift, sweep] = swingTowards(DOWN.clone().applyQuaternion(rotation));
  if (turn === undefined) return [lift, sweep, EASY_SPIN];
  rotation.multiply(new Quaternion().setFromAxisAngle(UP, radians(turn)));
  const spin = shoulderRotation(lift, sweep, 0).invert().multiply(rotation);
  return [lift, sweep, degrees(2 * Math.atan(spin.y / spin.w))];
}

export function shoulderInWords(lift: number, sweep: number, spin: number) {
  const direction = armDirection(lift, sweep);
  const armRaise = degrees(direction.angleTo(DOWN));
  const armPlane = degrees(Math.atan2(direction.z, direction.x));
  const turn = raised(armRaise, armPlane)
    .invert()
    .multiply(shoulderRotation(lift, sweep, spin));
  return { armRaise, armPlane, armTurn: degrees(2 * Math.atan(turn.y / turn.w)) };
}
