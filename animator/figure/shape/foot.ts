// The left foot, in the leg's frame. The leg blends into it and cuts the sole flat.
import type { Vec3 } from '../../rig/maths';
import { blend, cone } from './solids';

export const SOLE = 94;

const TOES = [
  [-2.9, 19, 1.35],
  [-0.5, 19.1, 0.95],
  [1.3, 18.4, 0.9],
  [2.9, 17.4, 0.85],
  [4.3, 16, 0.8],
];

export function foot(q: Vec3) {
  const instep = blend(
    cone(q, [0, 91, -2.6], [2.9, 92.5, 11.5], 3.2, 1.8),
    cone(q, [-0.2, 88, 2], [-2.2, 92, 13], 3.1, 2.2),
    2.6,
  );
  const toes = TOES.map(([out, tip, radius]) =>
    cone(q, [out * 0.85, 92.4, 13], [out, SOLE - radius, tip], radius + 0.2, radius),
  );
  return blend(instep, Math.min(...toes), 0.8);
}
