// How far a solved pose may miss its constraints.
import type { Performance } from '../motion/performance';
import type { Miss, MissKind } from '../solver/miss';
import { when } from './when';

const TOLERANCE: Record<MissKind, [most: number, unit: ' cm' | '°']> = {
  contact: [1, ' cm'],
  flat: [5, '°'],
  slide: [1, ' cm'],
  roll: [8, ' cm'],
  spot: [3.5, ' cm'],
  spotAngle: [35, '°'],
  grip: [1, ' cm'],
  gripAngle: [15, '°'],
  inside: [1, ' cm'],
  overlap: [3, ' cm'],
  // From the middle of the nearest bearing part, so still over its skin.
  balance: [3, ' cm'],
  range: [1, '°'],
  // What a key asks for gives way to contacts, but not so far that the motion's text misleads.
  position: [6, ' cm'],
  direction: [20, '°'],
  angle: [20, '°'],
};

/** One line for each thing that is out of tolerance, at its worst key or else its worst moment. */
export function toleranceFaults(performance: Performance, moments: readonly number[]): string[] {
  const atKeys = performance.keys.map(({ moment, misses }) => ({ moment, misses, rank: 1000 }));
  const between = moments.map((moment) => ({ moment, misses: performance.missesAt(moment), rank: 0 }));
  const worst = new Map<string, { miss: Miss; moment: number; score: number }>();
  for (const { moment, misses, rank } of [...atKeys, ...between]) {
    for (const miss of misses) {
      const score = rank + miss.size;
      const isWithin = miss.size <= TOLERANCE[miss.kind][0];
      if (!isWithin && !(score <= (worst.get(miss.what)?.score ?? 0))) worst.set(miss.what, { miss, moment, score });
    }
  }
  return [...worst.values()].map(
    ({ miss, moment }) =>
      `${when(performance, moment)}: ${miss.what} by ${miss.size.toFixed(1)}${TOLERANCE[miss.kind][1]}`,
  );
}
