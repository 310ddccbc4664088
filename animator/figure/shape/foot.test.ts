import { expect, it } from 'vitest';
import { foot, SOLE } from './foot';

const overSole = (out: number, forward: number) => foot([out, SOLE, forward]);

it('stands the foot on its heel, ball, outer edge and big toe, with the arch clear of the floor', () => {
  for (const [out, forward] of [
    [0, -2],
    [-2.5, 13],
    [3.4, 11.8],
    [-2.5, 18.7],
  ]) {
    expect(Math.abs(overSole(out, forward))).toBeLessThan(0.1);
  }
  expect(overSole(-2.5, 5.5)).toBeGreaterThan(0.8);
});
