import type { Key } from './language';

const DEFAULT_SECONDS = 1.5;

type Pace = Pick<Key, 'seconds' | 'through'>;

export const secondsOf = (key: Pace) => key.seconds ?? DEFAULT_SECONDS;

/**
 * A value at `moment` (2.25 is a quarter of the time from key 2 to key 3), from its value at each key. The curve stops
 * at a key unless that is a `through` one, and never overshoots. Indices run on past the ends, for cycles.
 */
export function glide(keyAt: (index: number) => Pace, valueAt: (index: number) => number, moment: number) {
  const slopeInto = (index: number) => (valueAt(index) - valueAt(index - 1)) / secondsOf(keyAt(index));

  // The smooth spline's equation for one speed, solved a few neighbours deep.
  function speedAt(index: number, depth: number): number {
    if (!keyAt(index).through) return 0;
    const [before, after] = [slopeInto(index), slopeInto(index + 1)];
    if (before * after <= 0) return 0;
    const share = secondsOf(keyAt(index + 1)) / (secondsOf(keyAt(index)) + secondsOf(keyAt(index + 1)));
    const mean = share * before + (1 - share) * after;
    const neighbours = depth
      ? share * speedAt(index - 1, depth - 1) + (1 - share) * speedAt(index + 1, depth - 1)
      : mean;
    const speed = Math.max(0, Math.sign(mean) * (1.5 * mean - 0.5 * neighbours));
    return Math.sign(mean) * Math.min(speed, 3 * Math.abs(before), 3 * Math.abs(after));
  }

  const from = Math.floor(moment);
  const t = moment - from;
  if (!t) return valueAt(from);
  const drift = t * (1 - t) * ((1 - t) * speedAt(from, 2) - t * speedAt(from + 1, 2)) * secondsOf(keyAt(from + 1));
  return valueAt(from) + (valueAt(from + 1) - valueAt(from)) * t * t * (3 - 2 * t) + drift;
}
