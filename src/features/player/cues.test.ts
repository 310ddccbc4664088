import { sampleFlow, sampleTimeline } from '../../../test/support/sample-routines';
import { cueBetween } from './cues';
import { questionOf, reduceRun, startRun } from './run';

/** All that is heard and felt in a run, with the second at which it comes. */
function transcript(timeline) {
  const lines = [];
  let [before, run] = [undefined, startRun(timeline)];
  while (!before?.done) {
    const cue = cueBetween(before, run);
    if (cue) {
      const parts = [`${run.activeMs / 1000}`, cue.chime && `[${cue.chime}]`, cue.tap && '[tap]', cue.words];
      lines.push(parts.filter(Boolean).join(' '));
    }
    [before, run] = [run, reduceRun(run, questionOf(run) ? { type: 'accept-note' } : { type: 'elapse', ms: 100 })];
  }
  return lines;
}

const countdownTo = (second) => [3, 2, 1].map((left) => `${second - left} [tick]`);

test('a whole routine can be followed from its cues alone', () => {
  expect(
    transcript(
      sampleTimeline([
        ['tilt', 10],
        ['lunge', 10, 'right'],
        ['headstand', 20],
        ['belly', 10],
      ]),
    ),
  ).toEqual([
    '0 [item] [tap] First: Tilt, left side.',
    '5 [begin] Begin.',
    '10 Get ready to change sides.',
    ...countdownTo(15),
    '15 [side] [tap] Change sides. Right side.',
    ...countdownTo(25),
    '25 [item] [tap] Next: Lunge, right side.',
    '30 [begin] Begin.',
    ...countdownTo(40),
    '40 [item] [tap] Paused. Read the safety note for Headstand.',
    '40 [item] [tap] Next: Headstand.',
    '45 [begin] Move in slowly.',
    '57 [exhale] [tap] Come out slowly.',
    ...countdownTo(65),
    '65 [item] [tap] Next: Belly.',
    '70 [inhale] Breathe in.',
    '74 [tick] Hold.',
    '76 [exhale] Breathe out.',
    ...countdownTo(82),
    '82 [end] [tap] That is the end of the routine.',
  ]);
});

test('with time to change sides, the right side is cued and then begun', () => {
  const lines = transcript(sampleTimeline([['tilt', 10]], { sideChangeSec: 5 }));
  expect(lines.slice(6, 8)).toEqual(['15 [side] [tap] Change sides. Right side.', '20 [begin] Begin.']);
});

test('a continuous flow cues the breath, pose and side of each marker, with no countdown', () => {
  expect(transcript(sampleFlow())).toEqual([
    '0 [item] [tap] First: Fold.',
    '5 [exhale] [tap] Exhale. Fold.',
    '9.2 [inhale] [tap] Inhale. Lunge, left side.',
    '14.7 [exhale] [tap] Exhale. Fold.',
    '18.4 [inhale] [tap] Inhale. Lunge, right side.',
    '23.5 [end] [tap] That is the end of the routine.',
  ]);
});
