import { sampleTimeline } from '../../../test/support/sample-routines';
import { getCurrentTip } from './guidance';
import { startRun } from './run';

test('an exit without stepsOut shows the default exit tip', () => {
  const run = startRun(sampleTimeline([['splits', 30]]));
  expect(getCurrentTip({ ...run, elapsedMs: run.endMs - 1000 })).toBe('Follow the figure out of the position.');
});

test('a held risky pose shows only its last step and its easier option', () => {
  const run = startRun(sampleTimeline([['headstand', 60]]));
  const holdTimesSec = [13, 20, 27, 34, 41];
  const tips = holdTimesSec.map((elapsedSec) => getCurrentTip({ ...run, elapsedMs: elapsedSec * 1000 }));
  expect(new Set(tips)).toEqual(new Set(['Straighten.', 'Easier: Bend your knees.']));
});
