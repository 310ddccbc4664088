// The features of the face's left half, in bind coordinates.
import { Vector3 } from 'three';
import { smoothstep, type Vec3 } from '../../rig/maths';
import { curve, mound } from './head-curves';
import { blend, carve, cone, ellipsoid, length } from './solids';

const lipLine = curve([-0.7, 161.86], [0, 161.78], [0.7, 161.86], [1.6, 161.84], [2.5, 161.95], [3, 162.08]);
const upperLipHeight = curve([-0.55, 0.74], [0, 0.68], [0.55, 0.74], [1.5, 0.56], [2.6, 0.12]);
const lowerLipHeight = curve([-0.8, 0.98], [0, 0.92], [0.8, 0.98], [1.7, 0.68], [2.6, 0.15]);

function lips(x: number, y: number) {
  const above = y - lipLine(x);
  const span = Math.max(0, 1 - (x / 2.75) ** 2) ** 1.3;
  const height = above > 0 ? upperLipHeight(x) : lowerLipHeight(x);
  const away = length(above, 0.08);
  const pout =
    above > 0
      ? 0.42 * Math.sin((Math.min(away / height, 1) * Math.PI) / 2) * smoothstep(height + 1.1, height - 0.35, away)
      : 0.46 * Math.sin(Math.min(away / height, 0.5) * Math.PI) * smoothstep(height + 0.55, height * 0.45, away);
  const philtrum = mound((y - 163.1) / 0.65) * (0.06 * mound((x - 0.55) / 0.3) - 0.06 * mound(x / 0.35));
  return pout * span + philtrum - 0.12 * mound((x - 2.6) / 0.5, (y - 161.9) / 0.5);
}

const browLine = curve([0, 169.75], [1.2, 169.9], [2.6, 170.12], [4.2, 170.15], [5.7, 169.55]);

/** How far the face stands forward of the plain skull. */
export function faceRelief(x: number, y: number) {
  const brow = 0.3 * mound((x - 2.9) / 2.9, (y - browLine(x)) / 0.95);
  const socket = 1.15 * mound((x - 2.6) / 1.9, (y - 168.35) / 1.2) + 0.45 * mound((x - 1.6) / 0.8, (y - 168.4) / 1.1);
  const outerCorner = 0.5 * mound((x - 4.9) / 1, (y - 168.3) / 0.9);
  const cheekbone = 0.4 * mound((x - 4.7) / 1.7, (y - 165.1 - 0.2 * x) / 1.3);
  const cheek = 0.14 * mound((x - 3 + 0.55 * (y - 164.2)) / 1.1, (y - 164.2) / 1.7);
  const underEye = 0.2 * mound((x - 2.7) / 1.5, (y - 167.05) / 0.65);
  const muzzle = 0.3 * mound(x / 2, (y - 162.4) / 1.8);
  const chin = 0.5 * mound((x / 2.2) ** 2, (y - 158.4) / 1.2) - 0.2 * mound(x / 1.8, (y - 160.25) / 0.55);
  return brow - socket - outerCorner + cheekbone + cheek + underEye + muzzle + chin + lips(x, y);
}

const nostril = (p: Vec3) => ellipsoid(p, [0.75, 164, 10.1], [0.34, 0.32, 0.5]);

export function withNose(face: number, p: Vec3) {
  const bridge = cone(p, [0, 168.9, 8.45], [0, 165.7, 10.6], 0.6, 0.66);
  const flank = cone(p, [0.1, 168, 8.1], [0.35, 165.4, 9.3], 0.7, 1);
  const tip = ellipsoid(p, [0, 165.1, 10.7], [0.9, 0.78, 0.85]);
  const septum = cone(p, [0, 164.75, 10.7], [0, 164.35, 9.8], 0.3, 0.3);
  const wing = cone(p, [1.12, 164.8, 9.3], [0.45, 165.05, 10.45], 0.62, 0.52);
  const ridge = blend(blend(bridge, flank, 0.7), blend(tip, septum, 0.3), 0.3);
  return carve(blend(blend(face, ridge, 0.7), wing, 0.35), nostril(p), 0.3);
}

const EYE: Vec3 = [3.1, 168.3, 6.45];
const EYE_RADIUS = 1.65;
const upperLid = curve([1.55, 168.05], [2.2, 168.55], [3, 168.76], [3.9, 168.64], [4.65, 168.2]);
const lowerLid = curve([1.55, 168.1], [2.3, 167.98], [3.2, 167.87], [4, 167.98], [4.65, 168.26]);
const fromEye = ([x, y, z]: Vec3) => length((x - EYE[0]) * 0.88, y - EYE[1], z - EYE[2]) - EYE_RADIUS;
/** Positive between the lids. */
const eyeOpening = (x: number, y: number) => Math.min(upperLid(x) - y, y - lowerLid(x), x - 1.55, 4.65 - x);
const getLidThickness = (y: number) => 0.1 + 0.12 * smoothstep(167.9, 168.6, y);

export function withEye(face: number, p: Vec3) {
  const [x, y] = p;
  const lidThickness = getLidThickness(y);
  const lidded = blend(face, fromEye(p) - lidThickness, 0.3 + 0.5 * smoothstep(168.6, 167.6, y));
  const open = smoothstep(-0.17, 0.17, eyeOpening(x, y));
  return lidded + open * lidThickness;
}

/**
 * The closed upper lid over a skin point. `coverage` and `brightness` run from 0 to 1, and `offset` is the lid's
 * distance from the open eye along `normal`.
 */
export function sampleClosedLid([x, y, z]: Vec3) {
  const opening = eyeOpening(x, y);
  const lashes = mound((y - lowerLid(x)) / 0.2) * smoothstep(1.4, 2, x) * smoothstep(4.9, 4.4, x);
  return {
    coverage: z > 5 ? smoothstep(-0.55, -0.3, opening) : 0,
    brightness: 0.88 * (1 - 0.92 * lashes),
    offset: smoothstep(-0.17, 0.17, opening) * getLidThickness(y),
    normal: new Vector3(0.88 * (x - EYE[0]), y - EYE[1], z - EYE[2]).normalize(),
  };
}

/** 0 to 1: how much of an eyebrow lies here. */
function eyebrow(x: number, y: number) {
  const halfHeight = 0.32 - 0.22 * smoothstep(3, 5.6, x);
  const across = smoothstep(0.16, -0.16, Math.abs(y - browLine(x)) - halfHeight);
  return across * smoothstep(0.8, 1.7, x) * smoothstep(5.8, 5, x);
}

/** Soft paint for the brows, eyes, nostrils and lips: 1 leaves the skin as it is and 0 is black. */
export function facePaint(p: Vec3) {
  const [x, y, z] = p;
  if (z < 5 || y < 159 || y > 171) return 1;
  const lashes = 0.75 * mound((y - upperLid(x)) / 0.19) * smoothstep(1.4, 2, x) * smoothstep(4.9, 4.4, x);
  const iris = 0.82 * smoothstep(0.68, 0.46, length(x - 3.15, y - 168.34)) * smoothstep(-0.08, 0.06, eyeOpening(x, y));
  const above = y - lipLine(x);
  const parting = 0.6 * mound(above / 0.16) * smoothstep(2.8, 2.3, x);
  const lip = 0.16 * smoothstep(-0.1, 0.1, Math.min(upperLipHeight(x) - above, lowerLipHeight(x) + above, 2.5 - x));
  const white = 0.14 * smoothstep(-0.2, 0, eyeOpening(x, y));
  return 1 - Math.max(white, 0.76 * eyebrow(x, y), lashes, iris, parting, lip, 0.55 * smoothstep(0.16, 0, nostril(p)));
}
