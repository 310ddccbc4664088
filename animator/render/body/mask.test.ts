import sharp from 'sharp';
import { expect, test } from 'vitest';
import { outlineOf, PIXELS_PER_CELL, runsOf } from './mask';

function labelled(columns, rows, labelAt) {
  const [width, height] = [columns * PIXELS_PER_CELL, rows * PIXELS_PER_CELL];
  const inCells = (pixel) => (pixel + 0.5) / PIXELS_PER_CELL;
  const data = new Uint8Array(width * height).map((_, i) =>
    labelAt(inCells(i % width), inCells(Math.floor(i / width))),
  );
  return { width, height, data };
}

test('runs go row after row, with a letter for each muscle', () => {
  const cells = [
    [0, 0, 1, 1],
    [1, 26, 0, 0],
  ];
  expect(runsOf(labelled(4, 2, (x, y) => cells[Math.floor(y)][Math.floor(x)]))).toBe('2.3a1z2.');
});

test('an outline, drawn as SVG, covers its muscle and leaves its hole', async () => {
  const labels = labelled(40, 30, (x, y) => Number(Math.abs(Math.hypot(x - 24, y - 14) - 8) < 4));
  const svg = `<svg width="${labels.width}" height="${labels.height}" viewBox="0 0 40 30"><path d="${outlineOf(labels, 1)}"/></svg>`;
  const drawn = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const wrong = labels.data.filter((label, i) => label !== Number(drawn[i] > 127));
  expect(wrong.length / labels.data.filter(Boolean).length).toBeLessThan(0.03);
  expect(outlineOf(labels, 2)).toBe('');
});
