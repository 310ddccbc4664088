import { expect, test } from 'vitest';
import { assetsNamed } from './arguments';

const KNOWN = ['exercises/plank', 'exercises/plank-jack', 'poses/plank', 'poses/wheel'];

test.each([
  [['exercises/plank'], ['exercises/plank']],
  [['plank'], ['exercises/plank', 'poses/plank']],
  [
    ['Wheel,', 'poses/'],
    ['poses/wheel', 'poses/plank'],
  ],
  [['animator/motions/poses/wheel.ts'], ['poses/wheel']],
])('%j means %j', (names, assets) => {
  expect(assetsNamed(names, KNOWN)).toEqual(assets);
});

test('an unknown name is an error that repeats it', () => {
  expect(() => assetsNamed(['wheal'], KNOWN)).toThrow('"wheal"');
});
