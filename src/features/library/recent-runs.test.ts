import { DateTime } from 'luxon';

import { describeRun, latestRuns } from './recent-runs';

const run = (routineId, finishedAt, completed = true) => ({ id: finishedAt, routineId, finishedAt, completed });

test('a routine is listed once, by its latest run', () => {
  const runs = [run('neck', '2026-03-01T08:00'), run('desk', '2026-03-02T08:00'), run('neck', '2026-03-03T08:00')];
  expect(latestRuns(runs)).toEqual([runs[2], runs[1]]);
});

test.each([
  ['2026-03-10T00:01', true, 'Finished today'],
  ['2026-03-09T23:59', true, 'Finished yesterday'],
  ['2026-03-07T12:00', false, 'Started 3 days ago'],
  ['2026-03-12T12:00', true, 'Finished today'],
])('a run at %s is described by calendar days', (finishedAt, completed, words) => {
  expect(describeRun(run('neck', finishedAt, completed), DateTime.fromISO('2026-03-10T00:05'))).toBe(words);
});
