import { roundMs } from '@/features/routines/movement';
import type { Timeline } from '@/features/routines/timeline';

import { currentStep, isPlaying, reduceRun, startRun, workElapsedMs, type Run, type RunAction } from './run';

export const TICK_MS = 100;
/** How long the run waits for a video that has stopped before the clock takes over. */
const STALL_TIMEOUT_MS = 1000;
/** A video further out than this is moved to the run, rather than followed. */
const OUT_OF_STEP_MS = 700;
/** Above this `lagMs`, the video plays at `CATCH_UP_RATE` until `lagMs` is 0. */
const MAX_LAG_MS = 50;
const CATCH_UP_RATE = 1.05;

/** A run, tied to a monotonic clock and to its video. */
export interface Session {
  run: Run;
  /** The clock's reading when the run last moved. */
  clockMs: number;
  /** Whether playback, rather than the clock, is moving the run. */
  following: boolean;
  /** How far the run is behind the clock because its video started late, paused between loops or stalled. */
  lagMs: number;
  /** The rate of a video that sets the pace. */
  playbackRate: number;
  /** The last place that the video was sent to. */
  seek: { id: number; toSec: number; clockMs: number };
}

export type SessionEvent =
  { type: 'tick' } | { type: 'playback'; videoMs: number } | Exclude<RunAction, { type: 'elapse' }>;

/** Flows and breathing are copied as they happen, so there the picture sets the pace. */
export function isPacedByVideo(run: Run): boolean {
  const { marker, item } = currentStep(run);
  return marker !== undefined || item.movement.phases !== undefined;
}

/** Where the step's video should be. A paced video waits on its first frame during the lead-in. */
export function videoPositionMs(run: Run): number {
  if (!isPacedByVideo(run)) return run.elapsedMs;
  return (currentStep(run).marker?.atMs ?? 0) + Math.max(0, workElapsedMs(run));
}

const canFollow = (run: Run) => isPlaying(run) && isPacedByVideo(run) && workElapsedMs(run) >= 0;

export function startSession(timeline: Timeline, clockMs: number): Session {
  const seek = { id: 1, toSec: 0, clockMs };
  return { run: startRun(timeline), clockMs, following: false, lagMs: 0, playbackRate: 1, seek };
}

function withSeek(session: Session, clockMs: number): Session {
  return { ...session, seek: { id: session.seek.id + 1, toSec: videoPositionMs(session.run) / 1000, clockMs } };
}

function setLag(session: Session, lagMs: number): Session {
  const thresholdMs = session.playbackRate === CATCH_UP_RATE ? 0 : MAX_LAG_MS;
  return { ...session, lagMs, playbackRate: lagMs > thresholdMs ? CATCH_UP_RATE : 1 };
}

function advance(session: Session, ms: number, clockMs: number, byPlayback: boolean): Session {
  const run = reduceRun(session.run, { type: 'elapse', ms });
  const moved = { ...session, run, clockMs, following: byPlayback && canFollow(run) };
  // One video runs through all the steps of a continuous flow.
  return run.visit === session.run.visit || run.timeline.continuous ? moved : withSeek(moved, clockMs);
}

function follow(session: Session, videoMs: number, clockMs: number): Session {
  if (!canFollow(session.run)) return session;

  const loopMs = roundMs(currentStep(session.run).item.movement);
  const gapMs = videoMs - videoPositionMs(session.run);
  const aheadMs = loopMs ? gapMs - Math.round(gapMs / loopMs) * loopMs : gapMs;
  const sinceMs = clockMs - session.clockMs;

  if (aheadMs < -OUT_OF_STEP_MS || aheadMs > sinceMs + OUT_OF_STEP_MS) {
    return clockMs - session.seek.clockMs < STALL_TIMEOUT_MS ? session : withSeek(session, clockMs);
  }
  if (aheadMs <= 0) return { ...session, following: true };
  return setLag(advance(session, aheadMs, clockMs, true), session.lagMs + sinceMs - aheadMs);
}

export function reduceSession(session: Session, event: SessionEvent, clockMs: number): Session {
  if (event.type === 'playback') return follow(session, event.videoMs, clockMs);

  const sinceMs = clockMs - session.clockMs;
  const isWaiting = session.following && sinceMs < STALL_TIMEOUT_MS;
  const current = isWaiting ? session : advance(session, sinceMs, clockMs, false);
  if (event.type === 'tick') return current;

  const acted = { ...current, run: reduceRun(current.run, event), clockMs, following: false };
  if (acted.run.visit !== current.run.visit) return withSeek(setLag(acted, 0), clockMs);
  // The time since the last playback event counts as lag until the next one reports it.
  return { ...acted, lagMs: current.lagMs + clockMs - current.clockMs };
}

/** The time from `clockMs` until the step's elapsed time is the next multiple of `TICK_MS`. */
export function getTickDelayMs(session: Session, clockMs: number): number {
  const elapsedMs = session.run.elapsedMs + clockMs - session.clockMs;
  return Math.ceil(TICK_MS - (elapsedMs % TICK_MS));
}
