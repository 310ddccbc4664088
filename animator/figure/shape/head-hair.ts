// Short hair, close at the sides and brushed up and back from the forehead.
import { SplineCurve, Vector2 } from 'three';
import { clamp, smoothstep, type Vec3 } from '../../rig/maths';
import { mound } from './head-curves';

/** Roughly centimetres round the head from the middle of the forehead. */
const around = (x: number, z: number) => 8.5 * Math.atan2(x, z);

// prettier-ignore
const HAIRLINE = new SplineCurve([
  [-2, 175.2], [0, 175], [2, 175.2], [4.4, 175.35], [6.2, 174.8], [7, 173.2], [7.6, 171.5], [9.3, 169.7], [10.2, 167.6],
  [10.6, 166.7], [11.6, 166.8], [11.9, 168.8], [12.8, 170.4], [14.6, 170.7], [16.3, 169.3], [17.3, 166.5], [19.2, 163.8],
  [22, 162.8], [26.7, 162.5], [29, 162.6],
].map(([x, y]) => new Vector2(x, y))).getPoints(76);

/** Centimetres inside the hairline; negative on bare skin. */
export function hairDepth([x, y, z]: Vec3) {
  const u = around(x, z);
  let nearest = Infinity;
  let inside = false;
  for (let i = 1; i < HAIRLINE.length; i++) {
    const a = HAIRLINE[i - 1];
    const b = HAIRLINE[i];
    const du = b.x - a.x;
    const dy = b.y - a.y;
    const share = clamp(((u - a.x) * du + (y - a.y) * dy) / (du * du + dy * dy));
    nearest = Math.min(nearest, (u - a.x - share * du) ** 2 + (y - a.y - share * dy) ** 2);
    if (a.x <= u !== b.x <= u && y > a.y + ((u - a.x) * dy) / du) inside = !inside;
  }
  return Math.sqrt(nearest) * (inside ? 1 : -1);
}

/** How far the hair stands off the scalp. */
export function hairThickness(p: Vec3) {
  const inside = hairDepth(p);
  if (inside < -0.2) return 0;
  const [x, y, z] = p;
  const top = smoothstep(170, 177.5, y);
  const quiff = mound(x / 6, (y - 178) / 2.2, (z - 5.5) / 3.5);
  const body = 0.14 + 0.3 * smoothstep(165, 173, y) + 0.6 * top + 0.65 * quiff;
  // Locks run from the forehead to the nape like lines of longitude, and wave a little on the way.
  const across = 15 * Math.atan2(x, Math.hypot(y - 165, 0.45 * z));
  const wave = across + 0.5 * Math.sin(0.35 * z + 0.6 * across) * smoothstep(0, 2, x);
  const locks = (0.08 * Math.cos(2.3 * wave) + 0.04 * Math.cos(3.9 * wave + 0.4 * z)) * smoothstep(169, 177.5, y);
  return (body + locks) * (0.2 * smoothstep(-0.2, 0.7, inside) + 0.8 * smoothstep(-0.2, 2.2, inside));
}
