// The left half of the head, in bind-pose centimetres.
import { smoothstep, type Vec3 } from '../../rig/maths';
import { blend, carve, centred, cone, ellipsoid, loft } from './solids';

const face = loft(
  centred([
    [157.2, 2.6, 9.4, -5],
    [159, 4.8, 9.7, -1],
    [162, 6.2, 9.6, 2],
    [166, 6.7, 9.6, 5],
    [170, 7, 9.6, 6],
    [174, 6, 8.6, 6],
  ]),
  2.2,
);

export function head(p: Vec3) {
  let d = blend(ellipsoid(p, [0, 171, 0.2], [7.7, 8, 9.8]), face(p), 1.5);
  d = carve(d, ellipsoid(p, [3.3, 168.6, 10.3], [2.2, 1.1, 1.7]), 1.6);
  d = blend(d, ellipsoid(p, [3.2, 168.5, 7.5], [1.6, 0.9, 1.2]), 0.4);
  d = blend(d, cone(p, [0, 169.2, 9.2], [0, 165.3, 11], 0.5, 0.85), 0.9);
  d = blend(d, ellipsoid(p, [1, 164.9, 10], [0.8, 0.65, 0.9]), 0.5);
  d = blend(d, Math.min(ellipsoid(p, [0, 162.4, 9.3], [2.3, 0.5, 1]), ellipsoid(p, [0, 161.4, 9.2], [2, 0.5, 1])), 0.4);
  return blend(d, ellipsoid(p, [7.4, 167.4, -0.2], [0.8, 2.8, 1.6]), 0.6);
}

/** Centimetres inside the edge of the hair or a brow; negative on bare skin. */
export const hairDepth = ([, y, z]: Vec3) => y - (163.5 + 7.3 * smoothstep(-5.5, -1.5, z) + 4 * smoothstep(2, 6.5, z));

/** Soft paint for the eyes and lips: 1 leaves the skin as it is and 0 is black. */
export const faceTint = (p: Vec3) => 1 - 0.2 * smoothstep(0.3, 0, ellipsoid(p, [0, 161.9, 9.5], [2.2, 0.9, 1.5]));
