import { withRecentRun } from './recents';

test('the ten newest runs are kept, newest first', () => {
  const runs = [...'abcdefghijkl'].reduce((table, id) => withRecentRun(table, { id }), []);
  expect(runs.map(({ id }) => id).join('')).toBe('lkjihgfedc');
});

test('the end of a run updates its entry', () => {
  const runs = [{ id: 'b', completed: false }, { id: 'a' }];
  expect(withRecentRun(runs, { id: 'b', completed: true })).toEqual([{ id: 'b', completed: true }, { id: 'a' }]);
});
