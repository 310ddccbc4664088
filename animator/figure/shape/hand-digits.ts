// The left hand's thumb and fingers, in the arm's frame.
import { DIGIT_JOINTS, DIGIT_RADII, DIGIT_TIPS, DIGITS, padDirection, type Digit } from '../../rig/hand-shapes';
import { smoothstep, type Vec3 } from '../../rig/maths';
import { mound } from './head-curves';
import { cone, length, type Solid } from './solids';

/** How far a point lies from an origin in a given direction. */
const reach = (q: Vec3, origin: Vec3, direction: Vec3) =>
  (q[0] - origin[0]) * direction[0] + (q[1] - origin[1]) * direction[1] + (q[2] - origin[2]) * direction[2];

export interface DigitSolid {
  name: Digit;
  root: Vec3;
  distance: Solid;
  /** Centimetres along the digit from its root. */
  along(q: Vec3): number;
  /** The same for its three joints. */
  joints: number[];
  /** Centimetres from its axis towards the pad; negative on the nail's side. */
  padward(q: Vec3): number;
}

function digitSolid(digit: Digit): DigitSolid {
  const points = [...DIGIT_JOINTS[digit], DIGIT_TIPS[digit]];
  const [root, , , tip] = points;
  const radii = DIGIT_RADII[digit];
  const size = length(tip[0] - root[0], tip[1] - root[1], tip[2] - root[2]);
  const axis: Vec3 = [(tip[0] - root[0]) / size, (tip[1] - root[1]) / size, (tip[2] - root[2]) / size];
  const pad = padDirection(digit);
  const along = (q: Vec3) => reach(q, root, axis);
  const padward = (q: Vec3) => reach(q, root, pad) - (reach(tip, root, pad) * along(q)) / size;
  const joints = DIGIT_JOINTS[digit].map(along);

  function distance(q: Vec3) {
    let bones = Infinity;
    for (let i = 0; i < 3; i++) bones = Math.min(bones, cone(q, points[i], points[i + 1], radii[i], radii[i + 1]));
    const t = along(q);
    const side = padward(q);
    const atJoints = (width: number) => mound((t - joints[1]) / width) + 0.6 * mound((t - joints[2]) / width);
    const knuckles = 0.06 * atJoints(0.7) * smoothstep(0.5, -0.7, side);
    const creases = 0.08 * atJoints(0.35) * smoothstep(0, 0.7, side);
    const nail = 0.2 * smoothstep(size - 1.2, size + 0.3, t) * smoothstep(-0.1, -0.8, side);
    return bones - knuckles + creases + nail;
  }
  return { name: digit, distance, along, padward, joints, root };
}

export const [THUMB, ...FINGERS] = DIGITS.map(digitSolid);
