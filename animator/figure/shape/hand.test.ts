import { describe, expect, it } from 'vitest';
import { DIGIT_JOINTS, DIGIT_TIPS, DIGITS, PALM_PLANE } from '../../rig/hand-shapes';
import type { Vec3 } from '../../rig/maths';
import { hand, handShares } from './hand';

const overTheHand = (forward: number) =>
  Array.from({ length: 40 * 44 }, (_, i): Vec3 => [-9 + (i % 40) / 2, 55 + Math.floor(i / 40) / 2, forward]);

describe('the hand', () => {
  it('rests on the palm’s plane with its heel and every fingertip, and nothing pokes through', () => {
    for (const [out, down] of [[-1.5, 59.5], [2, 60.5], ...Object.values(DIGIT_TIPS)]) {
      expect(Math.abs(hand([out, down, PALM_PLANE]))).toBeLessThan(0.1);
    }
    expect(Math.min(...overTheHand(PALM_PLANE + 0.05).map(hand))).toBeGreaterThan(0);
  });

  it.each([
    ['index', 'middle'],
    ['middle', 'ring'],
    ['ring', 'little'],
  ] as const)('leaves air between the %s and %s fingers', (one, other) => {
    const [a, b] = [DIGIT_JOINTS[one][1], DIGIT_JOINTS[other][1]];
    expect(hand([(a[0] + b[0]) / 2, (a[1] + b[1]) / 2, a[2]])).toBeGreaterThan(0.3);
  });

  it('shares out all of each point of skin', () => {
    for (const point of overTheHand(1)) {
      expect(handShares(point).reduce((sum, [, share]) => sum + share, 0)).toBeCloseTo(1);
    }
  });

  it.each(DIGITS)('moves the tip of the %s with its last bone alone', (digit) => {
    const [out, down] = DIGIT_TIPS[digit];
    expect(handShares([out, down, PALM_PLANE])).toEqual([[`${digit}3`, 1]]);
  });
});
