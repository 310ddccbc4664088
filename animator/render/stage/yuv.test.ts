import { expect, test } from 'vitest';
import { toVideoFrame } from './yuv';

const SIDE = 32;
const COUNT = SIDE * SIDE;

/** `colourAt` counts rows from the bottom, as the stage does. */
function converted(colourAt) {
  const pixels = Array.from({ length: COUNT }, (_, i) => [...colourAt(i % SIDE, Math.floor(i / SIDE)), 255]);
  return toVideoFrame(Uint8Array.from(pixels.flat()), { width: SIDE, height: SIDE });
}

test('colours take their BT.709 values, top row first', () => {
  const yuv = converted((_, y) => (y < SIDE / 2 ? [0, 0, 255] : [255, 0, 0]));
  expect([yuv[0], yuv[COUNT], yuv[1.25 * COUNT]]).toEqual([63, 102, 240]);
  expect([yuv[COUNT - 1], yuv[1.25 * COUNT - 1], yuv.at(-1)]).toEqual([32, 240, 118]);
});

test('the stairs of a sloping edge become an even slope', () => {
  const yuv = converted((x, y) => (y < 12 + Math.floor(x / 6) ? [255, 255, 255] : [0, 0, 0]));
  const heightAt = (x) =>
    Array.from({ length: SIDE }, (_, y) => (yuv[y * SIDE + x] - 16) / 219).reduce((a, b) => a + b);
  for (let x = 6; x < 23; x++) expect(heightAt(x + 1) - heightAt(x)).toBeCloseTo(1 / 6, 1);
});
