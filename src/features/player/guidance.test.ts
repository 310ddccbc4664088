import { sampleTimeline } from '../../../test/support/sample-routines';
import { tipOf } from './guidance';
import { startRun } from './run';

test('an exit without stepsOut shows the default exit tip', () => {
  const run = startRun(sampleTimeline([['splits', 30]]));
  expect(tipOf({ ...run, elapsedMs: run.endMs - 1000 })).toBe('Follow the figure out of the position.');
});
