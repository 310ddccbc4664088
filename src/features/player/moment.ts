import { entryMs, exitMs } from '@/features/routines/movement';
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
