// Lays a motion's keys out in time, as the moments of each clip's frames.
import type { FlowCue } from '../../src/data/media-types';
import type { BreathPhase, RoutineItem } from '../../src/data/schema';
import { secondsOf } from './glide';
import { MotionError, type Key, type Motion } from './language';
import { FRAMES_PER_SECOND, type ClipPlan } from './performance';

/** What the catalogue says of a movement's time. */
export type Timing =
  | { kind: 'repetition'; seconds: number }
  | { kind: 'loop' }
  | { kind: 'hold' }
  | { kind: 'breathing'; phases: readonly BreathPhase[] }
  | { kind: 'flow'; items: readonly RoutineItem[] };

export interface Timeline {
  clips: ClipPlan[];
  cues?: FlowCue[];
}

const TURNAROUND_SECONDS = 0.15;
const LONGEST_ENTRY_SECONDS = 5;
const HALF_BREATH_SECONDS = 2;
/** A breath moves the skin by a few pixels, so this many pictures of it look continuous. */
const BREATH_PICTURES = 20;
/** The share of each pulse that the sharp breath out takes. */
const PULSE_OUT = 0.25;

const framesIn = (seconds: number) => Math.round(seconds * FRAMES_PER_SECOND);
const still = (moment: number, frames: number) => Array<number>(frames).fill(moment);

/** The frames from one key up to, but not at, its neighbour. Both ways give the very same numbers. */
function travel(from: number, to: number, frames: number, pictures = frames) {
  return Array.from({ length: frames }, (_, i) => {
    const steps = to > from ? i : frames - i;
    return Math.min(from, to) + Math.round((steps * pictures) / frames) / pictures;
  });
}

/** Out and back, or round. With `totalSeconds` the tempo is scaled to fit. */
function looped({ keys, cycle }: Motion, totalSeconds?: number) {
  const forward = keys.map((_, index) => index);
  const route = cycle ? [...forward, keys.length] : [...forward, ...forward.slice(0, -1).reverse()];
  const isEnd = (index: number) => !cycle && (index === 0 || index === keys.length - 1);
  const legs = route.slice(1).map((to, i) => ({
    from: route[i],
    to,
    pause: keys[route[i]].pause ?? (isEnd(route[i]) ? TURNAROUND_SECONDS : 0),
    seconds: secondsOf(keys[Math.max(route[i], to) % keys.length]),
  }));
  const written = legs.reduce((sum, { pause, seconds }) => sum + pause + seconds, 0);
  const scaled = (seconds: number) =>
    Math.floor((seconds * FRAMES_PER_SECOND * (totalSeconds ?? written)) / written + 1e-6);
  const moments = legs.flatMap(({ from, to, pause, seconds }) => [
    ...still(from, scaled(pause)),
    ...travel(from, to, scaled(seconds)),
  ]);
  return totalSeconds ? [...still(0, framesIn(totalSeconds) - moments.length), ...moments] : moments;
}

/** The frames from key `first` up to key `last`, with the pauses of the keys between. */
function passage(keys: readonly Key[], first: number, last: number) {
  return Array.from({ length: last - first }, (_, i) => first + i).flatMap((from) => [
    ...still(from, from > first ? framesIn(keys[from].pause ?? 0) : 0),
    ...travel(from, from + 1, framesIn(secondsOf(keys[(from + 1) % keys.length]))),
  ]);
}

/** The hold breathes between the last key and one more, which the performance adds. */
function held({ keys, exit }: Motion): ClipPlan[] {
  const last = keys.length - 1;
  const entry = [...still(0, framesIn(keys[0].pause ?? 0.3)), ...passage(keys, 0, last), last];
  if (!exit && entry.length > framesIn(LONGEST_ENTRY_SECONDS)) {
    const seconds = (entry.length / FRAMES_PER_SECOND).toFixed(2);
    throw new MotionError(
      `the entry takes ${seconds} s; only a pose with an exit may take over ${LONGEST_ENTRY_SECONDS} s`,
    );
  }
  const breath = (from: number, to: number) => travel(from, to, framesIn(HALF_BREATH_SECONDS), BREATH_PICTURES);
  return [
    { name: 'entry', moments: entry },
    { name: 'hold', moments: [...breath(last, last + 1), ...breath(last + 1, last)] },
    ...(exit ? [{ name: 'exit' as const, moments: entry.toReversed() }] : []),
  ];
}

function nextKeyNamed(keys: readonly Key[], after: number, name: string) {
  const index = keys.findIndex((key, i) => i > after && key.name === name);
  if (index < 0) throw new MotionError(`a key named "${name}" must follow`, keys[after]);
  return index;
}

function framesLeft(seconds: number, used: readonly number[], key: Key) {
  if (used.length > framesIn(seconds))
    throw new MotionError(`getting here takes over the catalogue's ${seconds} s`, key);
  return framesIn(seconds) - used.length;
}

/** Each item ends at the next key named after its pose, which is held for the rest of the item's time. */
function flowing({ keys }: Motion, items: readonly RoutineItem[]): Timeline {
  const moments: number[] = [];
  let at = 0;
  const cues = items.map(({ refId, seconds, side }): FlowCue => {
    const atSec = moments.length / FRAMES_PER_SECOND;
    const end = nextKeyNamed(keys, at, refId);
    const way = passage(keys, at, end);
    moments.push(...way, ...still(end, framesLeft(seconds, way, keys[end])));
    at = end;
    return { atSec, poseId: refId, side: side ?? null, breath: keys[end].breath?.chest ? 'inhale' : 'exhale' };
  });
  return { clips: [{ name: 'flow', moments }], cues };
}

/** Each phase ends at the next key named after its kind, and the last phase at the first key again. */
function breathed({ keys }: Motion, phases: readonly BreathPhase[]) {
  const round = [...keys, keys[0]];
  let at = 0;
  const moments = phases.flatMap(({ kind, seconds, count = 1 }) => {
    const end = nextKeyNamed(round, at, kind);
    const way = passage(keys, at, end - 1);
    const frames = framesLeft(seconds, way, round[end]);
    at = end;
    if (kind !== 'pulse') return [...way, ...travel(end - 1, end, frames)];
    const beat = Math.floor(frames / count);
    const out = travel(end - 1, end, Math.round(beat * PULSE_OUT));
    const pulses = Array.from({ length: count - 1 }, () => [...out, ...travel(end, end - 1, beat - out.length)]).flat();
    return [...way, ...pulses, ...out, ...still(end, frames - pulses.length - out.length)];
  });
  if (at !== keys.length) throw new MotionError('the first key must be named after the last phase', keys[0]);
  return moments;
}

export function timelineOf(motion: Motion, timing: Timing): Timeline {
  switch (timing.kind) {
    case 'repetition': {
      const moments = looped(motion, timing.seconds);
      return { clips: (['muscle', 'form'] as const).map((name) => ({ name, moments })) };
    }
    case 'loop':
      return { clips: [{ name: 'loop', moments: looped(motion) }] };
    case 'hold':
      return { clips: held(motion) };
    case 'breathing':
      return { clips: [{ name: 'loop', moments: breathed(motion, timing.phases) }] };
    case 'flow':
      return flowing(motion, timing.items);
  }
}
