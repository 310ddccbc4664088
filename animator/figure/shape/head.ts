// The head's left half, as a signed distance in bind coordinates.
import { clamp, smoothstep, type Vec3 } from '../../rig/maths';
import { curve, mound } from './head-curves';
import { withEar } from './head-ear';
import { facePaint, faceRelief, withEye, withNose } from './head-face';
import { hairThickness } from './head-hair';
import { blend, carve, ellipsoid, length } from './solids';

export { hairDepth } from './head-hair';

// The mask is the face without its features: at each height, half a rounded oval in front of the ears.
const MASK_AXIS = 0.5;
const maskWidth = curve(
  [156, 4],
  [159, 5.15],
  [161.5, 5.85],
  [164, 6.4],
  [166.6, 6.95],
  [170, 7],
  [174, 6.8],
  [178, 5],
);
const maskFront = curve(
  [156, 8.9],
  [159, 9.15],
  [162, 9.45],
  [164, 9.3],
  [166.3, 8.85],
  [168.3, 8.85],
  [170.5, 9.2],
  [173, 9.05],
  [175.5, 8.4],
  [178, 6.8],
);
const maskSquareness = curve([156, 1.8], [159, 1.8], [162, 1.95], [164, 2.2], [166.5, 2.5], [170, 2.6], [175, 2.4]);
/** The height of the jaw's lower edge, from behind the ear to the chin. */
const jawLine = curve([-3, 163.5], [-1, 161.2], [1, 159.6], [4, 158.1], [7, 157.1], [10, 156.9]);

function mask([x, y, z]: Vec3) {
  const forward = z - MASK_AXIS - (z > 2 ? faceRelief(x, y) * smoothstep(2, 6, z) : 0);
  const depth = forward > 0 ? maskFront(y) - MASK_AXIS : 4;
  const power = maskSquareness(y);
  const width = maskWidth(y);
  const u = x / width + 1e-6;
  const w = Math.abs(forward) / depth;
  const size = (u ** power + w ** power) ** (1 / power);
  const wall = (size - 1) / length((u / size) ** (power - 1) / width, (w / size) ** (power - 1) / depth);
  const dome = ellipsoid([x, Math.max(y, 170), z], [0, 170, 1], [8.2, 8.6, 10]);
  return carve(carve(wall, -dome, 1.5), (y - jawLine(z)) * 0.9, 1.3);
}

export function head(p: Vec3) {
  const [x, y, z] = p;
  const cranium = ellipsoid(p, [0, 170.9, -0.9], [7.15, 8.1, 8.7]);
  let distance = blend(cranium, mask(p), 1);
  if (distance > 4) return distance;
  const temple = 0.22 * mound((y - 170.3) / 1.8, (z - 3.8) / 1.8);
  const cheekHollow = 0.2 * mound((y - 163.3) / 1.6, (z - 5) / 2);
  distance += (temple + cheekHollow) * smoothstep(3, 5, x) - hairThickness(p);
  if (z > 4) return withNose(withEye(distance, p), p);
  return x > 4 ? withEar(distance, p) : distance;
}

const PROBES: Vec3[] = [
  [0.4, 0, 0],
  [-0.4, 0, 0],
  [0, 0.4, 0],
  [0, -0.4, 0],
  [0, 0, 0.4],
  [0, 0, -0.4],
];

/** The face's paint, and shade in the folds of the ears, eyes and hair: 1 leaves the skin as it is and 0 is black. */
export function faceTint(p: Vec3) {
  const around = PROBES.reduce((sum, [x, y, z]) => sum + head([Math.abs(p[0] + x), p[1] + y, p[2] + z]), 0);
  const here = head(p);
  const hollow = (here - around / PROBES.length) * smoothstep(0.3, 0.1, here);
  return facePaint(p) * (1 - clamp(3.5 * hollow, 0, 0.4));
}
