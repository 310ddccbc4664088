import { Vector3 } from 'three';
import { expect, it } from 'vitest';
import { distanceTo } from './distance';
import { box, rod } from './parts/solids';

it('measures to the side, the end and the rim of a rod, and is negative inside it', () => {
  const bar = rod([0, 10, 0], [0, 10, 40], 2);
  const distance = distanceTo(bar);
  expect(distance(new Vector3(5, 10, 20))).toBeCloseTo(3);
  expect(distance(new Vector3(0, 10, 44))).toBeCloseTo(4);
  expect(distance(new Vector3(5, 10, 44))).toBeCloseTo(5);
  expect(distance(new Vector3(0, 10.5, 20))).toBeCloseTo(-1.5);
});

it('follows the turn and the rounded edges of a box', () => {
  const distance = distanceTo(box([20, 6, 40], [0, 50, 0], 'pad', { up: [0, 0, 1], rounding: 2 }));
  expect(distance(new Vector3(0, 65, 5))).toBeCloseTo(2);
  expect(distance(new Vector3(10, 50, 3))).toBeCloseTo(2 * Math.SQRT2 - 2);
  expect(distance(new Vector3(0, 50, 0))).toBeCloseTo(-3);
});
