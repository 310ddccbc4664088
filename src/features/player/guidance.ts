import { exitMs } from '@/features/routines/movement';
import type { Step } from '@/features/routines/timeline';
import { capitalise } from '@/lib/words';

import { stageOf } from './moment';
import { currentStep, workElapsedMs, type Run } from './run';

const TIP_MS = 7000;

export const stepTitle = ({ item, side }: Step) => (side ? `${item.movement.name}, ${side} side` : item.movement.name);

/** The current item's position in the routine, such as "3 of 8". */
export const formatItemPosition = (run: Run) => `${currentStep(run).item.index + 1} of ${run.timeline.items.length}`;

/** What to do now, in a word or two, when that is anything but holding the position. */
export function instructionOf(run: Run): string | undefined {
  const { marker, isSecondSide } = currentStep(run);
  const stage = stageOf(run);
  if (stage === 'work') return marker && capitalise(marker.breath);
  if (stage === 'exit') return 'Come out slowly';
  if (isSecondSide) return 'Change sides';
  return stage === 'entry' ? 'Move in slowly' : 'Get ready';
}

/** What the step's side means, such as "Your left leg is in front". */
export function sideNoteOf({ item, side }: Step): string | undefined {
  return side ? item.movement.sideNote?.replaceAll('{side}', side) : undefined;
}

/** The one line of advice on screen: how to begin, then each tip in turn, then the way out. */
export function getCurrentTip(run: Run): string | undefined {
  if (run.timeline.continuous) return 'Follow the figure, and move with your breath.';
  const { movement } = currentStep(run).item;
  const stage = stageOf(run);
  if (stage === 'lead-in') return movement.steps[0];
  if (stage === 'exit') {
    if (!movement.stepsOut) return 'Follow the figure out of the position.';
    const progress = 1 - (run.endMs - run.elapsedMs) / exitMs(movement);
    return movement.stepsOut[Math.floor(progress * movement.stepsOut.length)];
  }
  // While a risky pose is held, an earlier entry step would read as an instruction to move.
  const isHoldingRiskyPose = stage === 'work' && exitMs(movement) > 0;
  const steps = isHoldingRiskyPose ? movement.steps.slice(-1) : movement.steps.slice(1);
  const tips = movement.refType === 'stretch' ? movement.tips : [...steps, ...movement.tips];
  return tips[Math.floor(workElapsedMs(run) / TIP_MS) % tips.length];
}
