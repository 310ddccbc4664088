import { mix, smoothstep, type Vec3 } from '../../rig/maths';
import { FINGERS, THUMB, type DigitSolid } from './hand-digits';
import { chain, type Shares } from './shares';

/** How far a point is past a digit's second and third joints. The pad's side folds over a longer run than the knuckle's. */
function pastJoints(digit: DigitSolid, q: Vec3) {
  const run = mix(0.55, 0.85, smoothstep(-0.6, 0.6, digit.padward(q)));
  return digit.joints.slice(1).map((joint) => smoothstep(-run, run, digit.along(q) - joint));
}

const downTheDigit = ({ name }: DigitSolid, share: number, [first, second, third]: number[]) =>
  chain(share, [['hand', first], [`${name}1`, second], [`${name}2`, third], [`${name}3`]]);

/** How the hand and its digits share a point of skin beyond the wrist, in the arm's frame. The shares sum to 1. */
export function handShares(q: Vec3): Shares {
  const distances = FINGERS.map((finger) => finger.distance(q));
  const nearest = Math.min(...distances);
  const fromThumb = THUMB.distance(q);
  const inThumb = smoothstep(1.7, 0, fromThumb) * smoothstep(-0.6, 1.6, nearest - fromThumb);
  // The web lies level with the thumb's second bone, but only the first pulls on it.
  const beyondWeb = pastJoints(THUMB, q).map((past) => past * smoothstep(0.7, 0.15, fromThumb));
  // Neighbouring fingers share the knuckles and their own webs, but nothing beyond them.
  const pulls = FINGERS.map((finger, i) =>
    smoothstep(mix(1.1, 0.15, smoothstep(0.8, 2.8, finger.along(q))), 0, distances[i] - nearest),
  );
  const total = pulls.reduce((sum, pull) => sum + pull);
  return [
    ...downTheDigit(THUMB, inThumb, [smoothstep(-1.2, 2.6, THUMB.along(q)), ...beyondWeb]),
    ...FINGERS.flatMap((finger, i) => {
      const run = mix(0.9, 1.6, smoothstep(-0.8, 1, finger.padward(q)));
      const past = [smoothstep(-run, run, finger.along(q)), ...pastJoints(finger, q)];
      return downTheDigit(finger, ((1 - inThumb) * pulls[i]) / total, past);
    }),
  ];
}
