import { expect, it } from 'vitest';
import { loadFigure } from '../../figure/load';
import { litShares } from './flesh';

const figure = await loadFigure('clip');
const where = (test) =>
  [...figure.muscle.keys()].filter((vertex) => test(...figure.position.subarray(vertex * 3, vertex * 3 + 3)));

it('lights one side alone', () => {
  const shares = litShares(figure, [{ muscleId: 'biceps', role: 'primary', sides: ['R'] }]);
  expect(where((x) => x > 0).some((vertex) => shares[vertex * 2] > 0)).toBe(false);
  expect(where((x) => x < 0).some((vertex) => shares[vertex * 2 + 1] === 1)).toBe(true);
});

it('leaves no unlit gap between lit neighbours', () => {
  const shares = litShares(figure, [
    { muscleId: 'upper-chest', role: 'secondary', sides: ['L', 'R'] },
    { muscleId: 'middle-chest', role: 'primary', sides: ['L', 'R'] },
    { muscleId: 'lower-chest', role: 'primary', sides: ['L', 'R'] },
    { muscleId: 'abs', role: 'secondary', sides: ['L', 'R'] },
  ]);
  const front = where((x, y, z) => Math.abs(x) < 4 && y > 110 && y < 142 && z > 0);
  expect(front.length).toBeGreaterThan(100);
  expect(Math.min(...front.map((vertex) => shares[vertex * 2]))).toBeGreaterThan(0.95);
});

it('names a muscle that it does not have', () => {
  expect(() => litShares(figure, [{ muscleId: 'pecs', role: 'primary', sides: ['L'] }])).toThrow('"pecs"');
});
