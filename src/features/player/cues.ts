import { exitMs } from '@/features/routines/movement';
import { formatSide } from '@/features/routines/side';
import { capitalise } from '@/lib/words';
import type { ChimeName } from '@/services/chimes';

import { getBreath } from './breath';
import { instructionOf, stepTitle } from './guidance';
import { countdownOf, stageOf } from './moment';
import { COUNTDOWN_MS, currentStep, pendingNotes, type Run } from './run';

const SIDE_WARNING_SEC = 5;

const BREATH_CHIMES = { inhale: 'inhale', exhale: 'exhale', hold: 'tick', pulse: 'begin', rest: 'exhale' } as const;

/** What someone who is not looking at the screen hears and feels. */
export interface Cue {
  chime?: ChimeName;
  words?: string;
  tap?: boolean;
}

function stepCue(run: Run): Cue {
  const { isSecondSide, marker } = currentStep(run);
  const title = stepTitle(currentStep(run));
  if (marker && stageOf(run) !== 'lead-in') {
    return { chime: marker.breath, words: `${capitalise(marker.breath)}. ${title}.`, tap: true };
  }
  if (isSecondSide || stageOf(run) !== 'lead-in') return { chime: 'begin', words: `${title}.`, tap: true };
  return { chime: 'item', words: `${run.stepIndex === 0 ? 'First' : 'Next'}: ${title}.`, tap: true };
}

function arrivalCue(before: Run | undefined, run: Run): Cue | undefined {
  const isNewVisit = before?.visit !== run.visit;
  const notes = pendingNotes(run);
  if (notes.length > 0) {
    const names = notes.map((movement) => movement.name).join(' and ');
    return isNewVisit ? { chime: 'item', words: `Paused. Read the safety note for ${names}.`, tap: true } : undefined;
  }
  const { side, isSecondSide } = currentStep(run);
  if (side && isSecondSide && before?.stepIndex === run.stepIndex - 1) {
    return { chime: 'side', words: `Change sides. ${formatSide(side)}.`, tap: true };
  }
  return !before || isNewVisit || pendingNotes(before).length > 0 ? stepCue(run) : undefined;
}

function breathCue(before: Run, run: Run): Cue | undefined {
  const [was, breath] = [getBreath(before), getBreath(run)];
  if (!breath || (was?.phase === breath.phase && was.round === breath.round)) return undefined;
  return { chime: BREATH_CHIMES[breath.phase.kind], words: `${breath.phase.label}.` };
}

function stageCue(before: Run, run: Run): Cue | undefined {
  const [was, stage] = [stageOf(before), stageOf(run)];
  if (stage === was) return undefined;
  if (stage === 'exit') return { chime: 'exhale', words: `${instructionOf(run)}.`, tap: true };
  if (was !== 'lead-in') return undefined;
  if (currentStep(run).marker) return stepCue(run);
  return { chime: 'begin', words: stage === 'entry' ? 'Move in slowly.' : 'Begin.' };
}

function countdownCue(before: Run, run: Run): Cue | undefined {
  const { item, marker } = currentStep(run);
  const { seconds } = countdownOf(run);
  if (marker || stageOf(run) === 'lead-in' || seconds >= countdownOf(before).seconds) return undefined;
  if (seconds * 1000 <= COUNTDOWN_MS) return { chime: 'tick' };

  // A way out is its own warning, and is not talked over.
  const warns = run.timeline.steps[run.stepIndex + 1]?.isSecondSide && exitMs(item.movement) === 0;
  return warns && seconds === SIDE_WARNING_SEC ? { words: 'Get ready to change sides.' } : undefined;
}

/** The one cue, if any, for a change in the run. Only where it has arrived is cued, so cues never pile up. */
export function cueBetween(before: Run | undefined, run: Run): Cue | undefined {
  if (run.done) return before?.done ? undefined : { chime: 'end', words: 'That is the end of the routine.', tap: true };
  const arrival = arrivalCue(before, run);
  if (arrival || !before) return arrival;
  return breathCue(before, run) ?? stageCue(before, run) ?? countdownCue(before, run);
}
