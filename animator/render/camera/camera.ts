import { Euler, Quaternion, Vector3 } from 'three';
import { mix, radians, type Vec3 } from '../../rig/maths';

/** In degrees, as in `View`. */
export interface Direction {
  around: number;
  above: number;
}

export interface Camera extends Direction {
  position: Vec3;
}

/** Points as x, y, z, x, y, z and so on. */
export type Cloud = Float32Array;

/** Degrees from the picture's top to its bottom. A long lens keeps the body's proportions. */
export const FIELD_OF_VIEW = 20;
/** The share of the picture that the action fills. */
export const FILL = 0.9;
const SLOPE = Math.tan(radians(FIELD_OF_VIEW / 2));

export const orientation = ({ around, above }: Direction) =>
  new Quaternion().setFromEuler(new Euler(-radians(above), radians(around), 0, 'YXZ'));

/** The picture's right and up, and the way back to the camera. */
export function axesOf(direction: Direction) {
  const turn = orientation(direction);
  const axis = (...along: Vec3) => new Vector3(...along).applyQuaternion(turn);
  return { right: axis(1, 0, 0), up: axis(0, 1, 0), back: axis(0, 0, 1) };
}

/** The tip of the tightest wedge of a given slope that holds every point: how far it is along `side` and `back`. */
function wedgeTip(clouds: readonly Cloud[], side: Vector3, back: Vector3, slope: number) {
  let one = -Infinity;
  let other = -Infinity;
  for (const cloud of clouds) {
    for (let i = 0; i < cloud.length; i += 3) {
      const across = cloud[i] * side.x + cloud[i + 1] * side.y + cloud[i + 2] * side.z;
      const spread = slope * (cloud[i] * back.x + cloud[i + 1] * back.y + cloud[i + 2] * back.z);
      one = Math.max(one, spread + across);
      other = Math.max(other, spread - across);
    }
  }
  return { across: (one - other) / 2, depth: (one + other) / (2 * slope) };
}

/** The nearest camera that has every point in its picture, centred. */
export function frameOn(clouds: readonly Cloud[], direction: Direction, aspect = 1, fill = FILL): Camera {
  const { right, up, back } = axesOf(direction);
  const sides = [
    { side: right, slope: SLOPE * fill * aspect },
    { side: up, slope: SLOPE * fill },
  ];
  const depth = Math.max(...sides.map(({ side, slope }) => wedgeTip(clouds, side, back, slope).depth));
  const position = back.clone().multiplyScalar(depth);
  for (const { side, slope } of sides) {
    // Where there is room to spare, narrow the wedge until its tip is at the camera: that evens the margins.
    let narrow = 0;
    let wide = slope;
    for (let step = 0; step < 6; step++) {
      const middle = (narrow + wide) / 2;
      if (wedgeTip(clouds, side, back, middle).depth > depth) narrow = middle;
      else wide = middle;
    }
    position.addScaledVector(side, wedgeTip(clouds, side, back, wide).across);
  }
  return { around: direction.around, above: direction.above, position: position.toArray() };
}

/** How far the points reach from the middle of a square picture: 1 is its edge. */
export function reachOf(cloud: Cloud, camera: Camera) {
  const { right, up, back } = axesOf(camera);
  const position = new Vector3(...camera.position);
  const point = new Vector3();
  let reach = 0;
  for (let i = 0; i < cloud.length; i += 3) {
    point.fromArray(cloud, i).sub(position);
    reach = Math.max(reach, Math.max(Math.abs(point.dot(right)), Math.abs(point.dot(up))) / -point.dot(back));
  }
  return reach / SLOPE;
}

/** A camera on the way between two that look in the same direction. */
export function between(from: Camera, to: Camera, share: number): Camera {
  const along = (axis: number) => mix(from.position[axis], to.position[axis], share);
  return share === 1 ? to : { ...from, position: [along(0), along(1), along(2)] };
}
