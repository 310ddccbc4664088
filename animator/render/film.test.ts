import { expect, test, vi } from 'vitest';
import { drawingOnce } from './film';

test('a shot that repeats is drawn once, but a new camera draws it again', () => {
  const shots = [...[0, 1, 2, 1, 0].map((moment) => ({ moment, camera: 'a' })), { moment: 0, camera: 'b' }];
  const draw = vi.fn(({ moment, camera }) => camera + moment);
  expect(shots.map(drawingOnce(shots, draw))).toEqual(['a0', 'a1', 'a2', 'a1', 'a0', 'b0']);
  expect(draw).toHaveBeenCalledTimes(4);
});
