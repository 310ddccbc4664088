import type { Clip, FlowCue, Media } from '@/data/media-types';
import type { Routine, Side } from '@/data/schema';
import type { CustomTime } from '@/db/user-schema';

import { clampSeconds, MIN_SEC, savedSeconds, STEP_SEC } from './custom-times';
import { entryMs, exitMs, findMovement, roundMs, toMs, type Movement, type MovementLibrary } from './movement';

const TRANSITION_MS = 5000;
/** The least time in a position between getting in and coming out. */
const SHORTEST_HOLD_MS = 5000;

/** One row of a routine. */
export interface TimelineItem {
  index: number;
  movement: Movement;
  /** In the order played; `[null]` for a movement without sides. */
  sides: (Side | null)[];
  /** For each side. */
  seconds: number;
  minSec: number;
}

/** One side of an item, or all of an item without sides: a lead-in, then the timed work. */
export interface Step {
  item: TimelineItem;
  side: Side | null;
  isSecondSide: boolean;
  leadInMs: number;
  workMs: number;
  /** Its place in the video of a continuous flow. */
  marker?: { clip: Clip; atMs: number; breath: FlowCue['breath'] };
}

export interface Timeline {
  continuous: boolean;
  items: TimelineItem[];
  steps: Step[];
  totalMs: number;
}

export interface TimingChoices {
  customTimes: readonly CustomTime[];
  sideChangeSec: number;
}

export const stepMs = (step: Step) => step.leadInMs + step.workMs;

/** Lengthens a breathing exercise to whole rounds, so that it never ends in the middle of a breath. */
export function toWholeRounds(ms: number, movement: Movement): number {
  const round = roundMs(movement);
  return round ? Math.ceil(ms / round) * round : ms;
}

function shortestSec(movement: Movement, sideCount: number): number {
  // A second side may have no lead-in, so all of its entry has to fit in its own time.
  const headStartMs = sideCount > 1 ? 0 : TRANSITION_MS;
  const neededMs = Math.max(0, entryMs(movement) - headStartMs) + SHORTEST_HOLD_MS + exitMs(movement);
  return Math.max(MIN_SEC, Math.ceil(Math.round(neededMs / 1000) / STEP_SEC) * STEP_SEC);
}

function timedSteps(routine: Routine, library: MovementLibrary, choices: TimingChoices): Step[] {
  const saved = savedSeconds(routine, choices.customTimes);

  return routine.items.flatMap((entry, index) => {
    const movement = findMovement(library, entry);
    const sides: TimelineItem['sides'] = movement.sided && !entry.side ? ['left', 'right'] : [entry.side ?? null];
    const minSec = shortestSec(movement, sides.length);
    const item = { index, movement, sides, minSec, seconds: clampSeconds(saved.get(index) ?? entry.seconds, minSec) };

    return sides.map((side, order) => ({
      item,
      side,
      isSecondSide: order > 0,
      leadInMs: order > 0 ? toMs(choices.sideChangeSec) : TRANSITION_MS,
      workMs: toWholeRounds(toMs(item.seconds), movement),
    }));
  });
}

function flowSteps({ flow, cues }: Extract<Media, { kind: 'flow' }>, library: MovementLibrary): Step[] {
  return cues.map(({ atSec, poseId, side, breath }, index) => {
    const atMs = index === 0 ? 0 : toMs(atSec);
    const workMs = toMs(cues[index + 1]?.atSec ?? flow.durationSec) - atMs;
    const seconds = Math.round(workMs / 1000);
    const movement = findMovement(library, { refType: 'pose', refId: poseId });

    return {
      item: { index, movement, sides: [side], seconds, minSec: seconds },
      side,
      isSecondSide: false,
      leadInMs: index === 0 ? TRANSITION_MS : 0,
      workMs,
      marker: { clip: flow, atMs, breath },
    };
  });
}

/** Lays a routine out in time. Cards, the preview and Player all read this, so their totals agree. */
export function buildTimeline(routine: Routine, library: MovementLibrary, choices: TimingChoices): Timeline {
  const video = routine.continuousVideoAsset ? library.mediaFor(routine.continuousVideoAsset) : undefined;
  const continuous = video?.kind === 'flow';
  const steps = continuous ? flowSteps(video, library) : timedSteps(routine, library, choices);

  return {
    continuous,
    steps,
    items: steps.filter((step) => !step.isSecondSide).map((step) => step.item),
    totalMs: steps.reduce((sum, step) => sum + stepMs(step), 0),
  };
}
