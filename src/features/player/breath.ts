import type { BreathPhase } from '@/data/schema';
import { roundMs, toMs } from '@/features/routines/movement';

import { currentStep, workElapsedMs, type Run } from './run';

interface Breath {
  phase: BreathPhase;
  /** Time into the phase. */
  elapsedMs: number;
  /** Counted from 1. */
  round: number;
  rounds: number;
}

/** Where a breathing exercise has got to, once it has begun. */
export function getBreath(run: Run): Breath | undefined {
  const { item, leadInMs } = currentStep(run);
  const workMs = workElapsedMs(run);
  if (!item.movement.phases || workMs < 0) return undefined;

  const oneRoundMs = roundMs(item.movement);
  const rounds = Math.round((run.endMs - leadInMs) / oneRoundMs);
  const round = Math.min(rounds, Math.floor(workMs / oneRoundMs) + 1);
  let elapsedMs = workMs % oneRoundMs;
  for (const phase of item.movement.phases) {
    if (elapsedMs < toMs(phase.seconds)) return { phase, elapsedMs, round, rounds };
    elapsedMs -= toMs(phase.seconds);
  }
}

/** The number beside a phase: its seconds left, or which of its quick breaths this is. */
export function getBreathCount({ phase, elapsedMs }: Breath): number {
  const phaseMs = toMs(phase.seconds);
  return phase.count ? Math.floor((elapsedMs / phaseMs) * phase.count) + 1 : Math.ceil((phaseMs - elapsedMs) / 1000);
}

/** How full the lungs are, from 0 to 1. */
export function getBreathFullness({ phase, elapsedMs }: Breath): number {
  const progress = elapsedMs / toMs(phase.seconds);
  const swell = (halfTurns: number) => (1 - Math.cos(Math.PI * halfTurns)) / 2;
  switch (phase.kind) {
    case 'inhale':
      return swell(progress);
    case 'hold':
      return 1;
    case 'pulse':
      return 1 - swell(2 * progress * (phase.count ?? 1)) / 2;
    case 'exhale':
    case 'rest':
      return 1 - swell(progress);
  }
}
