import { Matrix4, Quaternion, Vector3 } from 'three';
import type { Piece, Shape } from './prop';

type RoundShape = Exclude<Shape, { kind: 'box' }>;

function boundingCylinder(shape: RoundShape) {
  if (shape.kind === 'cylinder') return { radius: shape.radius, middle: 0, half: shape.length / 2 };
  const heights = shape.profile.map(([, y]) => y);
  const [low, high] = [Math.min(...heights), Math.max(...heights)];
  return { radius: Math.max(...shape.profile.map(([r]) => r)), middle: (low + high) / 2, half: (high - low) / 2 };
}

function distanceToShape(shape: Shape): (x: number, y: number, z: number) => number {
  if (shape.kind === 'box') {
    const { rounding } = shape;
    const [halfX, halfY, halfZ] = shape.size.map((size) => size / 2 - rounding);
    return (x, y, z) => beyond(Math.abs(x) - halfX, Math.abs(y) - halfY, Math.abs(z) - halfZ) - rounding;
  }
  const { radius, middle, half } = boundingCylinder(shape);
  return (x, y, z) => beyond(Math.sqrt(x * x + z * z) - radius, Math.abs(y - middle) - half, -Infinity);
}

/** The signed distance of a point that is this far beyond each of three square-set faces. */
function beyond(a: number, b: number, c: number) {
  const furthest = Math.max(a, b, c);
  return furthest <= 0 ? furthest : Math.sqrt((a > 0 ? a * a : 0) + (b > 0 ? b * b : 0) + (c > 0 ? c * c : 0));
}

/** Centimetres from a point to a piece, negative inside it. A turned shape counts as its bounding cylinder. */
export function distanceTo({ shape, position, rotation }: Piece): (point: Vector3) => number {
  const distance = distanceToShape(shape);
  const m = new Matrix4()
    .makeRotationFromQuaternion(new Quaternion(...rotation))
    .setPosition(...position)
    .invert().elements;
  return ({ x, y, z }) =>
    distance(
      m[0] * x + m[4] * y + m[8] * z + m[12],
      m[1] * x + m[5] * y + m[9] * z + m[13],
      m[2] * x + m[6] * y + m[10] * z + m[14],
    );
}
