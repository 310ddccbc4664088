import fc from 'fast-check';

import { coast, frameAt, FRAME_COUNT, nearestLoaded, nearestTurn } from './turning';

const angle = fc.double({ min: -5000, max: 5000, noNaN: true });
const SEEDED = { seed: 36 };

test.each([
  [0, 0],
  [4, 0],
  [6, 1],
  [180, 18],
  [356, 0],
  [-10, 35],
  [-720, 0],
  [1090, 1],
])('%d degrees shows frame %d', (angleDeg, frame) => {
  expect(frameAt(angleDeg)).toBe(frame);
});

test('a turn to a view ends on it and never goes the long way', () => {
  fc.assert(
    fc.property(angle, fc.nat(FRAME_COUNT - 1), (fromDeg, frame) => {
      const toDeg = nearestTurn(fromDeg, frame * 10);
      expect(frameAt(toDeg)).toBe(frame);
      expect(Math.abs(toDeg - fromDeg)).toBeLessThanOrEqual(180.000001);
    }),
    SEEDED,
  );
});

test('any flick comes to rest on a frame within a second', () => {
  fc.assert(
    fc.property(angle, fc.double({ min: -1e6, max: 1e6, noNaN: true }), (fromDeg, degPerSec) => {
      const { toDeg, durationMs } = coast(fromDeg, degPerSec);
      expect(Math.abs(toDeg % 10)).toBe(0);
      expect(durationMs).toBeLessThan(1000);
    }),
    SEEDED,
  );
});

test('a faster flick goes further its own way, and a slow release stays put', () => {
  expect(coast(0, 700).toDeg).toBeGreaterThan(coast(0, 300).toDeg);
  expect(coast(0, 300).toDeg).toBeGreaterThan(0);
  expect(coast(0, -300).toDeg).toBeLessThan(0);
  expect(coast(182, 60)).toEqual({ toDeg: 180, durationMs: 0 });
});

test('a frame that has not loaded gives way to the closest that has', () => {
  const loaded = Array.from({ length: FRAME_COUNT }, (_, frame) => frame === 0 || frame === 12);
  expect([12, 8, 3, 30].map((frame) => nearestLoaded(frame, loaded))).toEqual([12, 12, 0, 0]);
});
