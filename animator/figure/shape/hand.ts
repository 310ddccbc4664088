// The left hand, in the arm's frame.
import { DIGIT_JOINTS, DIGITS, type Digit } from '../../rig/hand-shapes';
import { smoothstep, type Vec3 } from '../../rig/maths';
import { chain, type Shares } from './shares';
import { blend, cone, loft } from './solids';

const palm = loft(
  [
    [55.5, 2.6, 2.5, 1.7, 1.7],
    [59, 3.7, 3.8, 1.8, 1.5],
    [63, 4.1, 4.2, 1.3, 1.4],
    [67, 4.1, 4, 1.2, 1.2],
  ],
  3,
);

const TIPS: Record<Digit, Vec3> = {
  thumb: [8.6, 66.6, 0.7],
  index: [4.4, 74.3, 0.3],
  middle: [1.4, 75.3, 0.3],
  ring: [-1.5, 74.6, 0.3],
  little: [-4.3, 72.6, 0.3],
};

function digit(q: Vec3, name: Digit) {
  const [root, middle] = DIGIT_JOINTS[name];
  if (name !== 'thumb') return cone(q, root, TIPS[name], 1.05, 0.8);
  return Math.min(cone(q, root, middle, 1.8, 1.15), cone(q, middle, TIPS.thumb, 1.15, 0.9));
}

export const hand = (q: Vec3) => blend(palm(q), Math.min(...DIGITS.map((name) => digit(q, name))), 0.8);

/** How the hand and its digits share a point of skin beyond the wrist. The shares sum to 1. */
export function handShares(q: Vec3): Shares {
  const name = DIGITS.reduce((best, next) => (digit(q, next) < digit(q, best) ? next : best));
  const past = (joint: number) => smoothstep(-1, 1, q[1] - DIGIT_JOINTS[name][joint][1]);
  const inDigit = name === 'thumb' ? smoothstep(2.5, 5.5, q[0]) * smoothstep(1.4, 0.3, digit(q, name)) : past(0);
  return chain(1, [['hand', inDigit], [`${name}1`, past(1)], [`${name}2`, past(2)], [`${name}3`]]);
}
