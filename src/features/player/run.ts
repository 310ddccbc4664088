import { entryMs, exitMs, type Movement } from '@/features/routines/movement';
import { stepMs, toWholeRounds, type Step, type Timeline } from '@/features/routines/timeline';
import { dedupeBy } from '@/lib/arrays';

/** Back goes to the previous step until this much of the work has passed, and restarts the present one after it. */
const BACK_WINDOW_MS = 3000;
/** What a shortened step always has left, so that it still counts down. */
export const COUNTDOWN_MS = 3000;

/** Why the timer is stopped: the pause button, the app going to the background, or the question about leaving. */
type PauseReason = 'user' | 'away' | 'leaving';

export interface Run {
  timeline: Timeline;
  stepIndex: number;
  /** Counts every start of a step, restarts included. */
  visit: number;
  /** Time into the step, from the start of its lead-in. */
  elapsedMs: number;
  /** Where the step ends. It differs from the timeline only after a late change of time. */
  endMs: number;
  pause: PauseReason | null;
  done: boolean;
  /** Time really spent, without pauses. */
  activeMs: number;
  /** Time worked, by movement id. */
  workedMs: Record<string, number>;
  finishedSteps: number[];
  /** The movements whose safety note has been accepted. */
  acceptedIds: string[];
}

export type RunAction =
  | { type: 'elapse'; ms: number }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'resume' | 'skip' | 'back' | 'accept-note' | 'skip-item' }
  | { type: 'retime'; timeline: Timeline };

export function startRun(timeline: Timeline): Run {
  const tallies = { activeMs: 0, workedMs: {}, finishedSteps: [], acceptedIds: [] };
  return goTo({ timeline, stepIndex: 0, visit: 0, elapsedMs: 0, endMs: 0, pause: null, done: false, ...tallies }, 0);
}

export function currentStep({ timeline, stepIndex }: Run): Step {
  const step = timeline.steps[stepIndex];
  if (!step) throw new RangeError(`The routine has no step ${stepIndex}.`);
  return step;
}

/** Time into the step's work; negative during its lead-in. */
export const workElapsedMs = (run: Run) => run.elapsedMs - currentStep(run).leadInMs;

/** The movements whose safety notes stop the run now. A continuous flow gives all of its notes before it starts. */
export function pendingNotes(run: Run): Movement[] {
  const items = run.timeline.continuous ? run.timeline.items : [currentStep(run).item];
  const unread = items
    .map((item) => item.movement)
    .filter(({ id, safetyNote }) => safetyNote && !run.done && !run.acceptedIds.includes(id));
  return dedupeBy(unread, ({ id }) => id);
}

/** The question that the run is waiting to have answered. */
export function questionOf(run: Run): 'leave' | 'safety' | 'resume' | undefined {
  if (run.pause === 'leaving') return 'leave';
  if (pendingNotes(run).length > 0) return 'safety';
  return run.pause === 'away' ? 'resume' : undefined;
}

export const isPlaying = (run: Run) => !run.done && run.pause === null && pendingNotes(run).length === 0;

/** How many items ran to their end on every side. */
export function finishedItemCount({ timeline, finishedSteps }: Run): number {
  const unfinished = timeline.steps.filter((_, index) => !finishedSteps.includes(index));
  return timeline.items.length - new Set(unfinished.map((step) => step.item.index)).size;
}

function goTo(run: Run, stepIndex: number, elapsedMs = 0): Run {
  const step = run.timeline.steps[stepIndex];
  if (!step) return { ...run, elapsedMs: run.endMs, pause: null, done: true };
  return { ...run, stepIndex, visit: run.visit + 1, elapsedMs, endMs: stepMs(step) };
}

/** Time left over at the end of a step goes to the next, so late ticks never add up to drift. */
function elapse(run: Run, ms: number): Run {
  if (ms <= 0 || !isPlaying(run)) return run;

  const spentMs = Math.min(ms, run.endMs - run.elapsedMs);
  const workMs = Math.min(spentMs, Math.max(0, workElapsedMs(run) + spentMs));
  const { id } = currentStep(run).item.movement;
  const later = {
    ...run,
    elapsedMs: run.elapsedMs + spentMs,
    activeMs: run.activeMs + spentMs,
    workedMs: { ...run.workedMs, [id]: (run.workedMs[id] ?? 0) + workMs },
  };
  if (later.elapsedMs < later.endMs) return later;

  const finishedSteps = [...new Set([...run.finishedSteps, run.stepIndex])];
  return elapse(goTo({ ...later, finishedSteps }, run.stepIndex + 1), ms - spentMs);
}

function back(run: Run): Run {
  if (workElapsedMs(run) < BACK_WINDOW_MS) return goTo(run, Math.max(0, run.stepIndex - 1));
  const { item, leadInMs, marker } = currentStep(run);
  // An entry that runs on into the work is shown again from its beginning.
  const replaysEntry = !marker && entryMs(item.movement) > leadInMs;
  return goTo(run, run.stepIndex, replaysEntry ? 0 : leadInMs);
}

function skipItem(run: Run): Run {
  const { item, isSecondSide } = currentStep(run);
  return goTo(run, run.stepIndex + (isSecondSide ? 1 : item.sides.length));
}

function retime(run: Run, timeline: Timeline): Run {
  const retimed = { ...run, timeline };
  const step = currentStep(retimed);
  const { movement } = step.item;
  // Someone who is already coming out of a pose is not sent back into it.
  if (run.endMs - run.elapsedMs <= exitMs(movement)) return retimed;

  const soonestWorkMs = toWholeRounds(workElapsedMs(run) + COUNTDOWN_MS + exitMs(movement), movement);
  return { ...retimed, endMs: Math.max(stepMs(step), Math.min(run.endMs, step.leadInMs + soonestWorkMs)) };
}

export function reduceRun(run: Run, action: RunAction): Run {
  if (run.done) return run;
  switch (action.type) {
    case 'elapse':
      return elapse(run, action.ms);
    case 'pause':
      // A question that is already on screen needs no resume prompt on top.
      return questionOf(run) && action.reason !== 'leaving' ? run : { ...run, pause: action.reason };
    case 'resume':
      return { ...run, pause: null };
    case 'skip':
      return goTo(run, run.stepIndex + 1);
    case 'skip-item':
      return skipItem(run);
    case 'back':
      return back(run);
    case 'accept-note':
      return { ...run, pause: null, acceptedIds: [...run.acceptedIds, ...pendingNotes(run).map(({ id }) => id)] };
    case 'retime':
      return retime(run, action.timeline);
  }
}
