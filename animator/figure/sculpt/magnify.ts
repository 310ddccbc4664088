// The face needs a finer mesh than the body, so the figure is meshed in a space where its head is larger.
import { clamp, mix, type Vec3 } from '../../rig/maths';

const HEAD_SCALE = 0.5;
const NECK_BASE = 150;
const NECK_SPAN = 10;

/** Where a point of the magnified space really is. */
export function unmagnified(point: Vec3): Vec3 {
  const above = point[1] - NECK_BASE;
  if (above <= 0) return point;
  const inNeck = clamp(above, 0, NECK_SPAN);
  const scale = mix(1, HEAD_SCALE, inNeck / NECK_SPAN);
  return [point[0] * scale, NECK_BASE + (inNeck * (1 + scale)) / 2 + (above - inNeck) * HEAD_SCALE, point[2] * scale];
}
