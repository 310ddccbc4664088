import type { BodyMasks } from '@/data/media-types';

export interface Point {
  x: number;
  y: number;
}

/** One frame's mask with what is needed to read it. Points and boxes are in its cells. */
export type Mask = Pick<BodyMasks, 'width' | 'height' | 'muscleIds'> & { runs: string };

/** A stretch of one row that shows one muscle, from `left` up to but not including `right`. */
interface Span {
  muscleId: string;
  row: number;
  left: number;
  right: number;
}

const FIRST_LETTER = 'a'.charCodeAt(0);

export function spansOf({ runs, width, muscleIds }: Mask): Span[] {
  const spans: Span[] = [];
  let cell = 0;
  for (const [, count, letter] of runs.matchAll(/(\d+)(\D)/g)) {
    const end = cell + Number(count);
    if (letter !== '.') {
      const muscleId = muscleIds[letter.charCodeAt(0) - FIRST_LETTER];
      for (let row = Math.floor(cell / width); row * width < end; row++) {
        spans.push({ muscleId, row, left: Math.max(0, cell - row * width), right: Math.min(width, end - row * width) });
      }
    }
    cell = end;
  }
  return spans;
}

/** The muscle under a point or, since a fingertip is blunt, the closest one within `reach`. */
export function muscleAt(mask: Mask, point: Point, reach: number): string | undefined {
  const column = Math.floor(point.x);
  let closest: string | undefined;
  let closestDistance = Infinity;
  for (const { muscleId, row, left, right } of spansOf(mask)) {
    const distance = Math.hypot(Math.max(0, left - column, column - right + 1), row - Math.floor(point.y));
    if (distance <= reach && distance < closestDistance) {
      closest = muscleId;
      closestDistance = distance;
    }
  }
  return closest;
}

/** A square that holds some muscles with enough of the body round them to tell where they are. */
export function closeUpOf(mask: Mask, muscleIds: readonly string[]): Point & { size: number } {
  const spans = spansOf(mask).filter(({ muscleId }) => muscleIds.includes(muscleId));
  const left = Math.min(mask.width, ...spans.map((span) => span.left));
  const right = Math.max(0, ...spans.map((span) => span.right));
  const top = Math.min(mask.height, ...spans.map((span) => span.row));
  const bottom = Math.max(0, ...spans.map((span) => span.row + 1));
  const size = 1.2 * Math.max(right - left, bottom - top, mask.height / 4.5);
  return { x: (left + right - size) / 2, y: (top + bottom - size) / 2, size };
}
