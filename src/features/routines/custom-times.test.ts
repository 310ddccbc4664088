import { sampleRoutine } from '../../../test/support/sample-routines';
import { clampSeconds, savedSeconds, withCustomTime } from './custom-times';

const routineOf = (...ids) => sampleRoutine(ids.map((id) => [id, 30]));
const timesIn = (routine, table) => Object.fromEntries(savedSeconds(routine, table));

test('times stay within 10 to 180 s, in steps of 5 s', () => {
  expect([0, 5, 10, 32, 33, 180, 185].map((seconds) => clampSeconds(seconds))).toEqual([10, 10, 10, 30, 35, 180, 180]);
});

test('setting a time replaces its row and leaves other routines alone', () => {
  const other = { routineId: 'other', itemIndex: 1, refId: 'rolls', seconds: 60 };
  const routine = routineOf('tilt', 'rolls');
  expect(withCustomTime(withCustomTime([other], routine, 1, 40), routine, 1, 45)).toEqual([
    other,
    { routineId: 'sample', itemIndex: 1, refId: 'rolls', seconds: 45 },
  ]);
});

test('a movement that comes twice has a time for each place', () => {
  const routine = routineOf('fold', 'rolls', 'fold');
  expect(timesIn(routine, withCustomTime([], routine, 2, 45))).toEqual({ 2: 45 });
});

test('times follow their items through a reordering, and through a later change', () => {
  const table = withCustomTime([], routineOf('tilt', 'rolls'), 0, 45);
  const reordered = routineOf('rolls', 'fold', 'tilt');
  expect(timesIn(reordered, table)).toEqual({ 2: 45 });
  expect(timesIn(reordered, withCustomTime(table, reordered, 0, 15))).toEqual({ 0: 15, 2: 45 });
  expect(timesIn(routineOf('rolls'), table)).toEqual({});
});
