// The left foot, as a signed distance in the leg's frame: [outward, down, forward].
import type { Vec3 } from '../../rig/maths';
import { blend, carve, cone, ellipsoid } from './solids';

export const SOLE = 94;

// prettier-ignore
const TOES = [
  { root: [-2.8, 13.2], tip: [-2.55, 18.7], radius: 1.38 },
  { root: [-0.6, 14], tip: [-0.3, 19], radius: 0.95 },
  { root: [1.05, 13.6], tip: [1.35, 18.4], radius: 0.92 },
  { root: [2.55, 12.4], tip: [2.85, 17.4], radius: 0.88 },
  { root: [3.9, 11.4], tip: [4.2, 15.8], radius: 0.86 },
].map(({ root: [rootOut, rootForward], tip: [tipOut, tipForward], radius }) => {
  const root: Vec3 = [rootOut, SOLE - radius - 0.45, rootForward];
  const knuckle: Vec3 = [tipOut, SOLE - 1.05 - 0.35 * radius, tipForward - 1.7];
  const tip: Vec3 = [tipOut, SOLE - 0.85 * radius, tipForward];
  return (q: Vec3) => Math.min(cone(q, root, knuckle, radius, radius * 0.96), cone(q, knuckle, tip, radius * 0.96, radius));
});

function ankle(q: Vec3) {
  const inner = ellipsoid(q, [-2.1, 85.5, 0.4], [1.25, 2.1, 1.6]);
  const outer = ellipsoid(q, [2.1, 86.7, -0.6], [1.2, 2.1, 1.4]);
  return blend(cone(q, [0, 85, 0], [0, 89.5, 0.3], 2.5, 2.6), Math.min(inner, outer), 1.2);
}

export function foot(q: Vec3) {
  const heel = ellipsoid(q, [0.1, 91.7, -1.7], [3.1, 3.2, 4.25]);
  const tendon = cone(q, [0, 79, -2], [0, 90, -4.1], 0.9, 1.15);
  const instep = cone(q, [-0.4, 88.4, 2], [-2, 91.9, 12.2], 2.55, 1.85);
  const midfoot = cone(q, [0.1, 90.8, 2], [0.9, 92.5, 13.8], 3, 1.55);
  const outerEdge = cone(q, [1.3, 92.3, -1], [3.4, 92.7, 11.8], 1.75, 1.5);
  const ball = ellipsoid(q, [-2.45, 92.6, 12.8], [1.9, 1.75, 2.8]);
  const forefoot = blend(blend(blend(midfoot, outerEdge, 1.3), instep, 1.6), ball, 0.8);
  const hindfoot = blend(blend(heel, tendon, 1.2), ankle(q), 1.2);
  const arched = carve(blend(hindfoot, forefoot, 1.4), ellipsoid(q, [-3.2, 94.8, 5.6], [3.8, 2.2, 5]), 1.2);
  let toes = Infinity;
  for (const toe of TOES) toes = blend(toes, toe(q), 0.22);
  return carve(blend(arched, toes, 0.7), SOLE - q[1], 0.4);
}
