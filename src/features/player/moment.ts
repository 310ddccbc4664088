import type { BreathPhase } from '@/data/schema';
import { entryMs, exitMs, roundMs, toMs } from '@/features/routines/movement';
import { stepMs } from '@/features/routines/timeline';

import { currentStep, workElapsedMs, type Run } from './run';

/** The part of a step: its lead-in, what is left of a long entry, the work itself, or the way out. */
export type Stage = 'lead-in' | 'entry' | 'work' | 'exit';

export function stageOf(run: Run): Stage {
  const { item, marker } = currentStep(run);
  if (workElapsedMs(run) < 0) return 'lead-in';
  if (marker) return 'work';
  const wayOutMs = exitMs(item.movement);
  if (wayOutMs > 0 && run.endMs - run.elapsedMs <= wayOutMs) return 'exit';
  return run.elapsedMs < entryMs(item.movement) ? 'entry' : 'work';
}

/** What the ring counts: the lead-in, then the work. */
export function countdownOf(run: Run) {
  const { leadInMs } = currentStep(run);
  const [fromMs, toEndMs] = run.elapsedMs < leadInMs ? [0, leadInMs] : [leadInMs, run.endMs];
  const leftMs = toEndMs - run.elapsedMs;
  return { seconds: Math.ceil(leftMs / 1000), fraction: leftMs / (toEndMs - fromMs) };
}

export function routineLeftMs(run: Run): number {
  const later = run.timeline.steps.slice(run.stepIndex + 1);
  return later.reduce((sum, step) => sum + stepMs(step), run.endMs - run.elapsedMs);
}

/** How far through the present item the run is, over all its sides, from 0 to 1. */
export function itemProgress(run: Run): number {
  const { item, isSecondSide } = currentStep(run);
  return (Number(isSecondSide) + run.elapsedMs / run.endMs) / item.sides.length;
}

export interface Breath {
  phase: BreathPhase;
  /** Time into the phase. */
  elapsedMs: number;
  /** Counted from 1. */
  round: number;
  rounds: number;
}

/** Where a breathing exercise has got to, once it has begun. */
export function breathOf(run: Run): Breath | undefined {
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
export function breathCount({ phase, elapsedMs }: Breath): number {
  const phaseMs = toMs(phase.seconds);
  return phase.count ? Math.floor((elapsedMs / phaseMs) * phase.count) + 1 : Math.ceil((phaseMs - elapsedMs) / 1000);
}

/** How full the lungs are, from 0 to 1. */
export function breathFullness({ phase, elapsedMs }: Breath): number {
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
