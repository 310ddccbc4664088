import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { polygonArea } from 'd3-polygon';
import simplify from 'simplify-js';
import type { Size } from '../look';

/** A picture of labels, top row first: 0 for no muscle, else one more than the muscle's index. */
export interface Labels extends Size {
  data: Uint8Array;
}

/** Pixels of a picture of labels along each side of a mask's cell. */
export const PIXELS_PER_CELL = 4;

const SMOOTHING_PIXELS = 1.8;
const TOLERANCE_PIXELS = 0.45;
const LEAST_AREA_PIXELS = 50;
const PADDING = 8;

/** Any muscle in a cell beats none, so that the groove between two muscles is not a miss. */
function labelOfCell({ data, width }: Labels, column: number, row: number) {
  const counts = new Map<number, number>();
  for (let y = row * PIXELS_PER_CELL; y < (row + 1) * PIXELS_PER_CELL; y++) {
    for (let x = column * PIXELS_PER_CELL; x < (column + 1) * PIXELS_PER_CELL; x++) {
      const label = data[y * width + x];
      if (label) counts.set(label, (counts.get(label) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

/** As `BodyMask.runs`. */
export function runsOf(labels: Labels) {
  let cells = '';
  for (let row = 0; row < labels.height / PIXELS_PER_CELL; row++) {
    for (let column = 0; column < labels.width / PIXELS_PER_CELL; column++) {
      cells += '.abcdefghijklmnopqrstuvwxyz'[labelOfCell(labels, column, row)];
    }
  }
  return cells.replace(/(.)\1*/g, (run, sign: string) => run.length + sign);
}

/** A label's pixels as ones, in a padded box round them. */
function cutOut({ data, width }: Labels, label: number) {
  const first = data.indexOf(label);
  if (first < 0) return undefined;
  const pixels: { x: number; y: number }[] = [];
  for (let at = first; at >= 0; at = data.indexOf(label, at + 1))
    pixels.push({ x: at % width, y: Math.floor(at / width) });
  const left = pixels.reduce((least, { x }) => Math.min(least, x), width) - PADDING;
  const right = pixels.reduce((most, { x }) => Math.max(most, x), 0) + PADDING;
  const top = pixels[0].y - PADDING;
  const box = { left, top, width: right - left, height: pixels[pixels.length - 1].y + PADDING - top };
  const ones = new Array<number>(box.width * box.height).fill(0);
  for (const { x, y } of pixels) ones[(y - top) * box.width + x - left] = 1;
  return { ...box, data: ones };
}

/** A closed path in cells, to a tenth of a cell, in steps from point to point, which are short to write. */
function pathThrough(points: readonly { x: number; y: number }[]) {
  const tenths = points.map(({ x, y }) => [x, y].map((pixels) => Math.round((10 * pixels) / PIXELS_PER_CELL)));
  const steps = tenths.slice(1, -1).flatMap(([x, y], i) => [x - tenths[i][0], y - tenths[i][1]]);
  const written = (values: number[]) =>
    values
      .map((value) => value / 10)
      .join(' ')
      .replace(/\b0\./g, '.')
      .replaceAll(' -', '-');
  return `M${written(tenths[0])}l${written(steps)}z`;
}

/** An SVG path round a label, or nothing if it is out of view. */
export function outlineOf(labels: Labels, label: number) {
  const patch = cutOut(labels, label);
  if (!patch) return '';
  blur2(patch, SMOOTHING_PIXELS);
  const { coordinates } = contours().size([patch.width, patch.height]).contour(patch.data, 0.45);
  return (coordinates.flat() as [number, number][][])
    .filter((ring) => Math.abs(polygonArea(ring)) > LEAST_AREA_PIXELS)
    .map((ring) => ring.map(([x, y]) => ({ x: x + patch.left, y: y + patch.top })))
    .map((ring) => pathThrough(simplify(ring, TOLERANCE_PIXELS, true)))
    .join('');
}
