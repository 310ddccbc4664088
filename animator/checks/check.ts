import type { Performance } from '../motion/performance';
import { joinFaults, jerkFaults } from './smoothness';
import { toleranceFaults } from './tolerances';

/** A performance's faults, at each key and on every nth frame. Jerks only show when every frame is looked at. */
export function check(performance: Performance, { every }: { every: number }): string[] {
  const moments = [...new Set(performance.clips.flatMap((clip) => clip.moments))].filter((_, i) => i % every === 0);
  return [
    ...toleranceFaults(performance, moments),
    ...joinFaults(performance),
    ...(every === 1 ? jerkFaults(performance) : []),
  ];
}
