import { BoxGeometry, LatheGeometry, Matrix4, Quaternion, Vector2, Vector3, type BufferGeometry } from 'three';
import type { Piece, Shape } from '../equipment/prop';
import { clamp, mix, radians, type Vec3 } from '../rig/maths';

type Profile = Extract<Shape, { kind: 'turned' }>['profile'];

const CREASE = radians(50);
const MOST_FLAT_SIDES = 8;

function roundedBox(size: Vec3, rounding: number, spacing: number) {
  const radius = clamp(rounding, 0.05, Math.min(...size) / 2 - 0.001);
  const core = new Vector3(...size).multiplyScalar(0.5).subScalar(radius);
  const rim = radius > 1 ? [0.42 * radius, radius] : [radius];
  const lines = core.toArray().map((half) => {
    const count = Math.ceil((2 * half) / spacing);
    const flat = Array.from({ length: count + 1 }, (_, i) => mix(-half, half, i / count));
    return [...rim.map((out) => -half - out).reverse(), ...flat, ...rim.map((out) => half + out)];
  });
  const geometry = new BoxGeometry(1, 1, 1, ...lines.map((line) => line.length - 1));
  const { position, normal } = geometry.attributes;
  const point = new Vector3();
  const inner = new Vector3();
  const least = core.clone().negate();
  for (let v = 0; v < position.count; v++) {
    point.fromArray(
      lines.map((line, axis) => line[Math.round((position.getComponent(v, axis) + 0.5) * (line.length - 1))]),
    );
    point.sub(inner.copy(point).clamp(least, core)).normalize();
    inner.addScaledVector(point, radius);
    normal.setXYZ(v, point.x, point.y, point.z);
    position.setXYZ(v, inner.x, inner.y, inner.z);
  }
  return geometry;
}

function turned(profile: Profile, sides: number | undefined, spacing: number) {
  const corners = profile.map((corner) => new Vector2(...corner));
  const [first, last] = [corners[0], corners[corners.length - 1]];
  if (!first.equals(last)) {
    if (first.x > 0) corners.unshift(new Vector2(0, first.y));
    if (last.x > 0) corners.push(new Vector2(0, last.y));
  }
  const winding = corners.reduce((sum, corner, i) => sum + corner.cross(corners[(i + 1) % corners.length]), 0);
  if (winding < 0) corners.reverse();

  const points = [corners[0]];
  for (let i = 1; i < corners.length; i++) {
    const edge = corners[i].clone().sub(corners[i - 1]);
    const count = Math.ceil(edge.length() / spacing);
    for (let step = 1; step <= count; step++) points.push(corners[i - 1].clone().addScaledVector(edge, step / count));
    // A doubled point gives each side of a sharp corner its own normal.
    if (corners[i + 1]?.clone().sub(corners[i]).angleTo(edge) > CREASE) points.push(corners[i]);
  }
  const radius = Math.max(...corners.map(({ x }) => x));
  const geometry = new LatheGeometry(points, sides ?? Math.ceil(12 * Math.sqrt(Math.max(radius, 0.3))));
  geometry.normalizeNormals();
  if (!sides || sides > MOST_FLAT_SIDES || radius < 2) return geometry;
  const faceted = geometry.toNonIndexed();
  faceted.computeVertexNormals();
  return faceted.setIndex([...Array(faceted.attributes.position.count).keys()]);
}

/** An indexed mesh of a shape, with vertices about `spacing` centimetres apart or closer. */
export function shapeGeometry(shape: Shape, spacing: number): BufferGeometry {
  if (shape.kind === 'box') return roundedBox(shape.size, shape.rounding, spacing);
  if (shape.kind === 'turned') return turned(shape.profile, shape.sides, spacing);
  const half = Math.max(shape.length / 2, 0.01);
  return turned(
    [-half, half].map((y) => [shape.radius, y]),
    shape.sides,
    spacing,
  );
}

export const placementOf = ({ position, rotation }: Piece) =>
  new Matrix4().makeRotationFromQuaternion(new Quaternion(...rotation)).setPosition(...position);
