import fc from 'fast-check';

import { SAMPLE_IDS, sampleFlow, sampleTimeline } from '../../../test/support/sample-routines';
import { sideNoteOf, getCurrentTip } from './guidance';
import { countdownOf, routineLeftMs, stageOf } from './moment';
import { currentStep, finishedItemCount, isPlaying, pendingNotes, questionOf, reduceRun, startRun } from './run';

const neck = (seconds = 30) =>
  sampleTimeline([
    ['tilt', seconds],
    ['rolls', 20],
  ]);
const risky = sampleTimeline([
  ['rolls', 10],
  ['splits', 20],
  ['fold', 10],
  ['splits', 20],
]);

/** A move is seconds to let pass, the name of an action, or an action. */
function actionOf(move) {
  if (typeof move === 'number') return { type: 'elapse', ms: move * 1000 };
  return typeof move === 'string' ? { type: move } : move;
}
const play = (timeline, ...moves) => moves.map(actionOf).reduce(reduceRun, startRun(timeline));
const retime = (timeline) => ({ type: 'retime', timeline });
const pause = (reason) => ({ type: 'pause', reason });

function shown(run) {
  const { item, side } = currentStep(run);
  return [item.movement.id, side, stageOf(run), countdownOf(run).seconds].filter(Boolean).join(' ');
}

test('left counts down, then right, then the next item', () => {
  expect([0, 5, 34.5, 35, 65, 70].map((seconds) => shown(play(neck(), seconds)))).toEqual([
    'tilt left lead-in 5',
    'tilt left work 30',
    'tilt left work 1',
    'tilt right entry 30',
    'rolls lead-in 5',
    'rolls work 20',
  ]);
  expect(play(neck(), 500)).toMatchObject({ done: true, activeMs: 90_000, workedMs: { tilt: 60_000, rolls: 20_000 } });
});

test('skip moves one side or item, and a skipped item is not a finished one', () => {
  expect(shown(play(neck(), 10, 'skip'))).toBe('tilt right entry 30');
  expect(shown(play(neck(), 'skip', 'skip'))).toBe('rolls lead-in 5');
  expect(finishedItemCount(play(neck(), 64))).toBe(0);
  expect(finishedItemCount(play(neck(), 65))).toBe(1);
  expect(finishedItemCount(play(neck(), 'skip', 30))).toBe(0);
});

test('back restarts the step, or goes to the previous one within 3 s', () => {
  expect(shown(play(neck(), 38, 'back'))).toBe('tilt right entry 30');
  expect(shown(play(neck(), 37.5, 'back'))).toBe('tilt left lead-in 5');
  expect(shown(play(neck(), 80, 'back', 'back'))).toBe('tilt right entry 30');
  expect(shown(play(neck(), 2, 'back'))).toBe('tilt left lead-in 5');
});

test('a change of time alters what remains and the side still to come', () => {
  expect(shown(play(neck(), 15, retime(neck(35))))).toBe('tilt left work 25');
  expect(shown(play(neck(), 15, retime(neck(35)), 25))).toBe('tilt right entry 35');
});

test('taking time off never ends the item on the spot, nor a breath in the middle', () => {
  expect(shown(play(neck(), 31, retime(neck(25))))).toBe('tilt left work 3');
  const belly = (seconds) => sampleTimeline([['belly', seconds]]);
  expect(shown(play(belly(60), 5 + 30, retime(belly(10))))).toBe('belly work 6');
});

describe('a pose that is risky to rush', () => {
  const headstand = (seconds = 40) => sampleTimeline([['headstand', seconds]]);
  const after = (...moves) => play(headstand(), 'accept-note', ...moves);

  test('its entry runs on into its time, and its exit comes before the end', () => {
    expect([5, 12, 36.5, 37].map((seconds) => shown(after(seconds)))).toEqual([
      'headstand entry 40',
      'headstand work 33',
      'headstand work 9',
      'headstand exit 8',
    ]);
    expect([37, 42].map((seconds) => getCurrentTip(after(seconds)))).toEqual(['Tuck.', 'Rest.']);
  });

  test('less time leaves the whole exit, and more time does not undo one', () => {
    expect(shown(after(25, retime(headstand(20))))).toBe('headstand work 11');
    expect(shown(after(40, retime(headstand(60))))).toBe('headstand exit 5');
  });

  test('back shows the whole entry again', () => {
    expect(shown(after(20, 'back'))).toBe('headstand lead-in 5');
  });
});

describe('a safety note', () => {
  test.each([
    ['time', [600]],
    ['skip', ['skip', 600]],
    ['back', ['skip', 'skip-item', 'back', 600]],
  ])('stops the run before its item when that is reached by %s', (_, moves) => {
    const run = play(risky, ...moves);
    expect([questionOf(run), currentStep(run).item.movement.id, run.elapsedMs]).toEqual(['safety', 'splits', 0]);
  });

  test('is shown once in a run', () => {
    expect(play(risky, 15, 'accept-note', 'back', 600).done).toBe(true);
  });

  test('can skip both sides of its item', () => {
    expect(shown(play(risky, 15, 'skip-item'))).toBe('fold lead-in 5');
  });

  test('needs no resume prompt on top', () => {
    expect(isPlaying(play(risky, 15, pause('away'), 'skip-item'))).toBe(true);
  });

  test('comes before a continuous flow, not in the middle of it', () => {
    const flow = sampleFlow();
    for (const { movement } of flow.items) if (movement.id === 'lunge') movement.safetyNote = 'Mind your knee.';
    expect(pendingNotes(play(flow)).map(({ id }) => id)).toEqual(['lunge']);
    expect(play(flow, 'accept-note', 23.5).done).toBe(true);
  });
});

test('the tip says how to begin and then takes turns, and the side note names the side', () => {
  expect([0, 5, 12, 19].map((seconds) => getCurrentTip(play(neck(), seconds)))).toEqual([
    'Stand.',
    'Go gently.',
    'Breathe.',
    'Go gently.',
  ]);
  expect(sideNoteOf(sampleTimeline([['lunge', 20]]).steps[1])).toBe('Your right leg is in front');
});

describe('whatever the user does', () => {
  const seconds = fc.integer({ min: 2, max: 36 }).map((steps) => steps * 5);
  const items = fc.array(fc.tuple(fc.constantFrom(...SAMPLE_IDS), seconds), { minLength: 1, maxLength: 6 });
  const move = fc.oneof(
    { weight: 3, arbitrary: fc.nat(40_000).map((ms) => ({ type: 'elapse', ms })) },
    { weight: 3, arbitrary: fc.constantFrom('skip', 'back', 'resume', 'accept-note', 'skip-item').map(actionOf) },
    fc.constantFrom('user', 'away', 'leaving').map(pause),
    seconds.map((value) => ({ type: 'retime', seconds: value })),
  );

  test('the run stays sound, and then ends in the time that it shows', () => {
    fc.assert(
      fc.property(
        items,
        fc.constantFrom(0, 5),
        fc.array(move, { maxLength: 40, size: 'max' }),
        (list, sideChangeSec, moves) => {
          const timelineAt = (value) =>
            sampleTimeline(
              list.map(([id, own]) => [id, value ?? own]),
              { sideChangeSec },
            );
          let run = startRun(timelineAt());
          for (const action of moves) {
            const before = run;
            run = reduceRun(run, action.type === 'retime' ? retime(timelineAt(action.seconds)) : action);
            if (run.done) return;

            const { item, leadInMs } = currentStep(run);
            expect(countdownOf(run).seconds).toBeGreaterThan(0);
            expect(run.activeMs - before.activeMs).toBeLessThanOrEqual(isPlaying(before) ? (action.ms ?? 0) : 0);
            if (item.movement.phases) expect((run.endMs - leadInMs) % 12_000).toBe(0);
            if (item.movement.safetyNote && run.elapsedMs > 0) expect(run.acceptedIds).toContain(item.movement.id);
            if (action.type === 'retime') expect([run.visit, stageOf(run)]).toEqual([before.visit, stageOf(before)]);
          }

          const expectedMs = run.activeMs + routineLeftMs(run);
          while (!run.done) run = ['accept-note', 60].map(actionOf).reduce(reduceRun, run);
          expect(run.activeMs).toBe(expectedMs);
        },
      ),
      { seed: 4, numRuns: 200 },
    );
  });

  test('it makes no difference how time is cut into ticks', () => {
    fc.assert(
      fc.property(items, fc.array(fc.nat(90)), (list, ticks) => {
        const timeline = sampleTimeline(list);
        const total = ticks.reduce((sum, tick) => sum + tick, 0);
        expect(play(timeline, 'accept-note', ...ticks)).toEqual(play(timeline, 'accept-note', total));
      }),
      { seed: 5 },
    );
  });
});
