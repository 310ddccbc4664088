import { formatClock } from './duration';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [425, '7:05'],
  [3725, '62:05'],
])('formatClock(%f) is %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});
