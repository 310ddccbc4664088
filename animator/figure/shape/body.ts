// The left half of the smooth body that the muscles are raised on, in the bind pose.
import { ARM, LEG } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';
import { foot, SOLE } from './foot';
import { hand } from './hand';
import { head } from './head';
import { blend, carve, centred, cone, ellipsoid, loft } from './solids';

const torso = loft(
  centred([
    [84, 3, 4, 4],
    [87, 9, 7, 7.5],
    [92, 14, 8, 9.6],
    [98, 14.8, 8.6, 9.8],
    [104, 14, 9, 8.3],
    [110, 13, 9.2, 7.2],
    [116, 13.3, 9.8, 7.7],
    [122, 14.6, 10.6, 9.3],
    [128, 15.8, 11.2, 10.7],
    [134, 16.4, 11.2, 11.5],
    [140, 16.4, 9.6, 11.4],
    [144.5, 16.2, 6.8, 10.6],
    [147.5, 15, 4, 9.8],
    [150.5, 11.2, 1.4, 9],
    [153.5, 7.2, 0.4, 8.2],
    [157, 4.4, 0, 7.2],
  ]),
  2.4,
);

const armTube = loft([
  [0, 3.6, 3.6, 4.2, 4.2],
  [6, 5, 4.5, 5.2, 5.4],
  [13, 4.4, 4.4, 5.1, 5.9],
  [19, 4.3, 4.2, 5.4, 5.4],
  [26, 3.9, 3.8, 4.1, 4],
  [30, 4.3, 4.2, 3.5, 3.6],
  [36, 4.8, 4.5, 4, 3.7],
  [44, 3.8, 3.6, 3.1, 3],
  [52, 2.9, 2.7, 2.2, 2.2],
  [58, 2.8, 2.6, 1.8, 1.8],
]);

const legTube = loft([
  [-6, 4, 5, 5.5, 6],
  [3, 7.2, 7.4, 7.8, 8],
  [12, 8.2, 8.2, 9, 8.2],
  [22, 8.2, 7.4, 8.9, 7.9],
  [32, 6.7, 6.4, 7.2, 6.4],
  [39, 5.2, 5.6, 5.4, 5.3],
  [43, 4.9, 5.2, 4.8, 5.1],
  [48, 4.9, 4.8, 4.2, 5.5],
  [56, 5.7, 5.6, 3.9, 6.9],
  [63, 5.1, 5.1, 3.6, 6.2],
  [72, 3.7, 3.5, 3.1, 4.4],
  [81, 2.8, 2.8, 3, 3.4],
  [86, 3.1, 3.1, 3.3, 3.5],
  [89, 2.6, 2.6, 3.3, 3.6],
]);

export const neck = (p: Vec3) => cone(p, [0, 147, -2.4], [0, 164, -0.9], 6.1, 5.4);

export function trunk(p: Vec3) {
  if (p[1] < 112) return blend(torso(p), ellipsoid(p, [7.2, 93, -5], [7.8, 9.2, 7.4]), 2.4);
  return blend(torso(p), neck(p), 2.5);
}

export function arm(p: Vec3) {
  const q = ARM.toLocal(p);
  if (q[1] > 48) return blend(armTube(q), hand(q), 0.6);
  return blend(armTube(q), ellipsoid(q, [0.6, 3.4, 0], [5, 8, 5.6]), 1);
}

export function leg(p: Vec3) {
  const q = LEG.toLocal(p);
  return q[1] < 74 ? legTube(q) : carve(blend(legTube(q), foot(q), 2), SOLE - q[1], 0.6);
}

export function body(p: Vec3) {
  const y = p[1];
  if (y < 72) return leg(p);
  if (p[0] > 36) return arm(p);
  if (y < 115) return blend(trunk(p), leg(p), 2.2);
  const below = blend(trunk(p), arm(p), 2.4);
  return y > 148 ? blend(below, head(p), 1.2) : below;
}
