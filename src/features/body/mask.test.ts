import { content } from '@/db/content';

import { bestFrameFor, frames, outlineOf } from './frames';
import { closeUpOf, muscleAt, spansOf } from './mask';
import { coveredMuscleIds } from './muscles';
import { FRAME_COUNT, FRAME_DEG } from './turning';

// . . a a
// a . . .
// . . . .
// . . . b
const mask = { width: 4, height: 4, muscleIds: ['abs', 'lats'], runs: '2.3a10.1b' };

test('a run that passes the end of a row carries on in the next', () => {
  expect(spansOf(mask)).toEqual([
    { muscleId: 'abs', row: 0, left: 2, right: 4 },
    { muscleId: 'abs', row: 1, left: 0, right: 1 },
    { muscleId: 'lats', row: 3, left: 3, right: 4 },
  ]);
});

test('a point finds the muscle under it, or the closest within reach', () => {
  expect(muscleAt(mask, { x: 2.9, y: 0.9 }, 0)).toBe('abs');
  expect(muscleAt(mask, { x: 3.5, y: 2.5 }, 0)).toBeUndefined();
  expect(muscleAt(mask, { x: 3.5, y: 2.5 }, 2)).toBe('lats');
});

test('a point beside the picture does not wrap round into it', () => {
  expect(muscleAt(mask, { x: 4.5, y: 0.5 }, 0)).toBeUndefined();
  expect(muscleAt(mask, { x: -0.5, y: 1.5 }, 0)).toBeUndefined();
});

test('the frames run once round the body in even steps', () => {
  expect(frames.map(({ angleDeg }) => angleDeg)).toEqual(Array.from({ length: FRAME_COUNT }, (_, i) => i * FRAME_DEG));
});

test.each(content.muscles.all)('$name can be seen, tapped and pictured from its best angle', ({ id }) => {
  const frame = bestFrameFor(id);
  const covered = coveredMuscleIds(id);
  const spans = spansOf(frame.mask).filter(({ muscleId }) => covered.includes(muscleId));
  const { x, y, size } = closeUpOf(frame.mask, covered);

  expect(outlineOf(frame, id)).toMatch(/^M/);
  expect(spans.length).toBeGreaterThan(0);
  expect(spans.filter(({ row, left, right }) => left < x || right > x + size || row < y || row > y + size)).toEqual([]);
});
