import { SAMPLE_CUES, sampleFlow, sampleTimeline } from '../../../test/support/sample-routines';
import { getBreath } from './breath';
import { countdownOf } from './moment';
import { pictureOf } from './picture';
import { reduceSession, startSession, videoPositionMs } from './session';

/** A session beside a model of its video, which has its own speed and takes time to seek and to loop. */
function rig(timeline, { speed = 1, seekMs = 0, loopGapMs = 0, reports = true } = {}) {
  const state = { session: startSession(timeline, 0), clockMs: 0, videoMs: 0, speed, send, wait };
  let readyAtMs = 0;

  function send(event) {
    const { seek } = state.session;
    state.session = reduceSession(state.session, event, state.clockMs);
    if (state.session.seek === seek) return;
    state.videoMs = state.session.seek.toSec * 1000;
    readyAtMs = state.clockMs + seekMs;
  }

  function wait(seconds, watch = () => {}) {
    for (let ms = 0; ms < seconds * 1000 && !state.session.run.done; ms += 10) {
      state.clockMs += 10;
      const { clip, loop, paused, rate } = pictureOf(state.session);
      const lengthMs = clip.durationSec * 1000;
      const loopIndex = Math.floor(state.videoMs / lengthMs);
      if (!paused && state.clockMs > readyAtMs) state.videoMs += 10 * state.speed * rate;
      if (Math.floor(state.videoMs / lengthMs) > loopIndex) readyAtMs = state.clockMs + loopGapMs;
      const videoMs = Math.round(loop ? state.videoMs % lengthMs : Math.min(state.videoMs, lengthMs));
      if (state.clockMs % 100 === 30 && reports && !paused) send({ type: 'playback', videoMs });
      if (state.clockMs % 100 === 0) send({ type: 'tick' });
      if (!state.session.run.done) watch(state);
    }
  }
  return state;
}

/** The difference between the clock time outside pauses and the time that the run has counted. */
const getDriftMs = ({ clockMs, run }, pausedMs = 0) => Math.abs(clockMs - pausedMs - run.activeMs);

test('Scenario 1: a 60 s hold takes 60 s through 20 pauses and late ticks', () => {
  let session = startSession(sampleTimeline([['fold', 60]]), 0);
  let clockMs = 0;
  const after = (ms, event) => (session = reduceSession(session, event, (clockMs += ms)));

  after(5000, { type: 'tick' });
  for (let round = 0; round < 20; round++) {
    after(1730.3, { type: 'tick' });
    after(1019.7, { type: 'pause', reason: 'user' });
    after(400, { type: 'tick' });
    after(round * 977, { type: 'resume' });
  }
  expect(after(4950, { type: 'tick' }).run.done).toBe(false);
  expect(after(100, { type: 'tick' }).run.done).toBe(true);
  expect(session.run.workedMs.fold).toBeCloseTo(60_000);
});

test('an item starts from 0 when its safety note is accepted, however late the tick that reached it', () => {
  const timeline = sampleTimeline([
    ['fold', 10],
    ['headstand', 30],
  ]);
  let session = reduceSession(startSession(timeline, 0), { type: 'tick' }, 15_400);
  session = reduceSession(session, { type: 'accept-note' }, 20_000);
  session = reduceSession(session, { type: 'tick' }, 21_000);
  expect(session.run).toMatchObject({ stepIndex: 1, elapsedMs: 1000, activeMs: 16_000 });
});

describe('a continuous flow', () => {
  test.each([0.8, 1, 1.1])('reaches each cue within 0.25 s of a picture that plays at %f speed', (speed) => {
    const pictureAtCue = [];
    rig(sampleFlow(), { speed }).wait(60, ({ session, videoMs }) => (pictureAtCue[session.run.stepIndex] ??= videoMs));
    SAMPLE_CUES.forEach(({ atSec }, index) => expect(Math.abs(pictureAtCue[index] - atSec * 1000)).toBeLessThan(250));
  });

  test('plays through without a seek, and is never mirrored', () => {
    const flow = rig(sampleFlow());
    const { seek } = flow.session;
    flow.wait(22);
    expect(pictureOf(flow.session)).toMatchObject({ seek, mirrored: false, loop: false });
    expect(flow.session.run.stepIndex).toBe(3);
  });

  test('skip and back seek between its cue markers, and the run waits for a slow seek', () => {
    const flow = rig(sampleFlow(), { seekMs: 600 });
    flow.wait(6);
    flow.send({ type: 'skip' });
    flow.send({ type: 'skip' });
    expect(flow.videoMs).toBe(9700);
    flow.send({ type: 'back' });
    const { seek } = flow.session;
    expect(flow.videoMs).toBe(4200);
    flow.wait(2);
    expect(flow.session.seek).toBe(seek);
    expect(Math.abs(flow.videoMs - videoPositionMs(flow.session.run))).toBeLessThan(100);
  });

  test('recovers the time lost in a stall that is shorter than the stall timeout', () => {
    const flow = rig(sampleFlow());
    flow.wait(6);
    flow.speed = 0;
    flow.wait(0.6);
    flow.speed = 1;
    flow.wait(15);
    expect(getDriftMs(flow.session)).toBeLessThan(100);
  });

  test.each([
    ['fails', { reports: false }],
    ['freezes', { speed: 0 }],
  ])('Scenario 11: still finishes on time if its video %s', (_, video) => {
    const flow = rig(sampleFlow(), video);
    flow.wait(23);
    expect(flow.session.run.done).toBe(false);
    flow.wait(1.6);
    expect(flow.session.run).toMatchObject({ done: true, activeMs: 23_500 });
  });
});

describe('breathing', () => {
  function widestGapMs(breathing, seconds) {
    let widest = 0;
    breathing.wait(seconds, ({ session, videoMs }) => {
      const { phase, elapsedMs, round } = getBreath(session.run);
      const promptMs = (round - 1) * 12_000 + { inhale: 0, hold: 4000, exhale: 6000 }[phase.kind] + elapsedMs;
      widest = Math.max(widest, Math.abs(promptMs - videoMs));
    });
    return widest;
  }

  test('the picture stays within 0.25 s of the pace prompt, after a pause too', () => {
    const breathing = rig(sampleTimeline([['belly', 180]]), { speed: 0.97 });
    breathing.wait(5);
    expect(widestGapMs(breathing, 61.25)).toBeLessThan(250);
    breathing.send({ type: 'pause', reason: 'user' });
    breathing.wait(7.3);
    breathing.send({ type: 'resume' });
    expect(widestGapMs(breathing, 60)).toBeLessThan(250);
  });

  test('does not drift when the video pauses between loops', () => {
    const breathing = rig(sampleTimeline([['belly', 180]]), { loopGapMs: 120 });
    breathing.wait(184);
    expect(getDriftMs(breathing.session)).toBeLessThan(100);
  });

  test('does not drift over 20 pauses', () => {
    const breathing = rig(sampleTimeline([['belly', 180]]), { loopGapMs: 120 });
    for (let pauseCount = 0; pauseCount < 20; pauseCount++) {
      breathing.wait(8);
      breathing.send({ type: 'pause', reason: 'user' });
      breathing.wait(1);
      breathing.send({ type: 'resume' });
    }
    breathing.wait(10);
    expect(getDriftMs(breathing.session, 20_000)).toBeLessThan(100);
  });

  test('a video without lag plays at its normal rate', () => {
    const rates = new Set();
    rig(sampleTimeline([['belly', 60]])).wait(60, ({ session }) => rates.add(pictureOf(session).rate));
    expect([...rates]).toEqual([1]);
  });

  test('the next item plays at its normal rate, whatever lag remains', () => {
    const timeline = sampleTimeline([
      ['belly', 10],
      ['fold', 30],
    ]);
    const routine = rig(timeline, { speed: 0.9 });
    routine.wait(25);
    expect(pictureOf(routine.session)).toMatchObject({ clip: { video: 'fold hold' }, rate: 1 });
  });

  test('a picture that stalls is brought back into step, and the timer does not wait for it', () => {
    const breathing = rig(sampleTimeline([['belly', 60]]), { seekMs: 300 });
    breathing.wait(10);
    breathing.speed = 0;
    breathing.wait(10);
    expect(countdownOf(breathing.session.run).seconds).toBeLessThanOrEqual(46);
    breathing.speed = 1;
    breathing.wait(2);
    expect(widestGapMs(breathing, 20)).toBeLessThan(250);
  });
});

test('the picture is the entry and hold, mirrored from its start on the right, and then the exit', () => {
  const splits = rig(sampleTimeline([['splits', 20]]));
  expect(pictureOf(splits.session).paused).toBe(true);
  splits.send({ type: 'accept-note' });
  const held = { entry: { video: 'splits entry' }, clip: { video: 'splits hold' }, loop: true, seek: { toSec: 0 } };
  expect(pictureOf(splits.session)).toMatchObject({ ...held, mirrored: false, paused: false });
  splits.wait(19);
  expect(pictureOf(splits.session)).toMatchObject({ clip: { video: 'splits exit' }, loop: false, seek: undefined });
  splits.wait(6);
  expect(pictureOf(splits.session)).toMatchObject({ ...held, mirrored: true });
});
