// The left hand, in the arm's frame.
import { PALM_PLANE } from '../../rig/hand-shapes';
import type { Vec3 } from '../../rig/maths';
import { FINGERS, THUMB } from './hand-digits';
import { blend, carve, cone, ellipsoid } from './solids';

export { handShares } from './hand-weights';

function palm(q: Vec3) {
  let back = Infinity;
  let pads = Infinity;
  for (const { root } of FINGERS) {
    const [out, down, forward] = root;
    back = blend(back, cone(q, [out * 0.42, 57.5, -0.25], [out, down - 0.15, forward - 0.3], 1.15, 0.95), 1.2);
    pads = blend(pads, ellipsoid(q, [out, down + 0.2, 0.85], [1.15, 1.6, 0.7]), 0.7);
  }
  const hollow = ellipsoid(q, [0, 62.2, 0], [3.9, 4.8, 1.3]);
  const heel = blend(
    ellipsoid(q, [-2.5, 61.4, 0.3], [1.55, 3.9, 1.4]),
    ellipsoid(q, [-0.6, 58.8, 0.35], [2.5, 2.3, 1.48]),
    0.6,
  );
  return blend(blend(blend(back, hollow, 0.5), pads, 0.6), heel, 0.7);
}

export function hand(q: Vec3) {
  let fingers = Infinity;
  for (const finger of FINGERS) fingers = Math.min(fingers, finger.distance(q));
  const ball = ellipsoid(q, [2.1, 60.6, 0.25], [2.1, 2.8, 1.55]);
  const web = cone(q, [4.7, 62.6, 0.2], [3, 63.3, 0], 1, 1.1);
  const thumb = blend(THUMB.distance(q), blend(ball, web, 0.8), 0.5);
  const whole = blend(blend(palm(q), fingers, 0.4), thumb, 0.6);
  return carve(whole, PALM_PLANE + 0.04 - q[2], 0.25);
}
