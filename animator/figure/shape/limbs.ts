// The left arm and leg, under the muscles.
import { ARM, LEG } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';
import { foot, SOLE } from './foot';
import { hand } from './hand';
import { blend, carve, ellipsoid, loft } from './solids';

const armTube = loft([
  [0, 3, 3, 3.6, 3.6],
  [6, 4.4, 4.1, 4.6, 5.2],
  [13, 4.7, 4.6, 5, 6],
  [19, 4.6, 4.5, 5.2, 5.5],
  [25, 4.1, 4, 4.2, 4.1],
  [30, 4.3, 4.1, 3.7, 3.4],
  [36, 4.8, 4.5, 4.4, 3.9],
  [44, 3.8, 3.6, 3.4, 3.2],
  [52, 2.9, 2.7, 2.2, 2.2],
  [58, 2.8, 2.6, 1.8, 1.8],
]);

const legTube = loft([
  [-6, 4, 5, 5.5, 6],
  [3, 7, 7.4, 7.6, 8],
  [12, 8.2, 8.2, 8.8, 8.2],
  [22, 8.3, 7.3, 8.8, 7.9],
  [32, 6.7, 6.3, 7.1, 6.6],
  [39, 5.1, 5.5, 5.1, 5.5],
  [43, 4.8, 5.2, 4.3, 5.3],
  [48, 4.8, 4.6, 3.8, 5.7],
  [56, 5.7, 5.4, 3.6, 6.9],
  [63, 5.1, 5, 3.3, 6.3],
  [72, 3.7, 3.5, 3, 4.5],
  [81, 2.9, 2.9, 3.2, 3.6],
  [86, 3.1, 3.1, 3.3, 3.5],
  [89, 2.6, 2.6, 3.3, 3.6],
]);

export function arm(p: Vec3) {
  const q = ARM.toLocal(p);
  if (q[1] > 48) return blend(armTube(q), hand(q), 0.6);
  const deltoid = ellipsoid(q, [1.2, 4, 0], [5.1, 9, 6]);
  const elbow = ellipsoid(q, [-0.4, 30.2, -2.2], [1.7, 2.2, 1.5]);
  return blend(armTube(q), Math.min(deltoid, elbow), 0.9);
}

export function leg(p: Vec3) {
  const q = LEG.toLocal(p);
  if (q[1] > 74) return carve(blend(legTube(q), foot(q), 2), SOLE - q[1], 0.6);
  const kneecap = ellipsoid(q, [0, 41.6, 3.4], [2.8, 3.2, 1.65]);
  const kneeTendon = ellipsoid(q, [0, 47.5, 2.9], [1.4, 4.4, 1.3]);
  return blend(legTube(q), blend(kneecap, kneeTendon, 0.8), 1);
}
