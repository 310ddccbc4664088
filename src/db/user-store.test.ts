import fc from 'fast-check';

import format1 from '../../test/saved-stores/format-1.json';

const TABLES = ['customTimes', 'favourites', 'recentRuns', 'dailyAllowance', 'appPrefs'];
const SEEDED = { seed: 20, numRuns: 60 };

const keyOf = (table) => `sinew.user.${table}`;
const dataIn = (disk, table) => JSON.parse(disk[keyOf(table)]).data;
const setAside = (disk) =>
  Object.keys(disk)
    .filter((key) => key.startsWith('sinew.set-aside.'))
    .map((key) => disk[key]);
const heart = (routineId) => ({ routineId, createdAt: '2026-03-01T08:00:00.000Z' });

const CHANGES = {
  customTimes: (rows) => [...rows, { routineId: 'new', itemIndex: 0, refId: 'new', seconds: 15 }],
  favourites: (rows) => [...rows, heart('new')],
  recentRuns: (rows) => [
    ...rows,
    { id: 'new', routineId: 'new', finishedAt: '2026-03-01T08:00:00.000Z', completed: true },
  ],
  dailyAllowance: (day) => ({ date: '2026-03-01', freeUsedRoutineId: null, ...day, adUnlockedRoutineIds: ['new'] }),
  appPrefs: (prefs) => ({ ...prefs, sound: 'silent' }),
};

/** A fresh start of the app on `disk`. Set `faults.read` or `faults.write` to make storage fail. */
function start(disk, faults = {}) {
  jest.resetModules();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  storage.getItem = async (key) => {
    await faults.readDelay;
    if (faults.read) throw new Error('read failed');
    return disk[key] ?? null;
  };
  storage.setItem = async (key, text) => {
    if (faults.write?.test(key)) throw new Error('write failed');
    disk[key] = text;
  };
  const store = jest.requireActual('./user-store');
  return { ...store, problem: () => store.useStorageProblem.getState().problem };
}

async function launch(disk, faults) {
  const app = start(disk, faults);
  await app.loadUserTables();
  return app;
}

describe.each(TABLES)('%s', (table) => {
  const saved = dataIn(format1, table);
  const change = CHANGES[table];
  let disk;
  beforeEach(() => {
    disk = { ...format1 };
  });

  test('opens from a store saved in format 1, and opening writes nothing', async () => {
    const app = await launch(disk, { write: /./ });
    expect(app.readTable(table)).toEqual(saved);
    expect(app.problem()).toBeNull();
  });

  test('a failed read causes no overwrite, and changes join the stored data once it can be read', async () => {
    const faults = { read: true };
    const app = await launch(disk, faults);
    app.updateTable(table, change);
    await app.syncUserTables();
    expect(disk).toEqual(format1);
    expect(app.problem()).toBe('unread');

    faults.read = false;
    await app.syncUserTables();
    expect(dataIn(disk, table)).toEqual(change(saved));
  });

  test('a failed write is reported, kept in memory and saved later', async () => {
    const faults = { write: /./ };
    const app = await launch(disk, faults);
    app.updateTable(table, change);
    await app.syncUserTables();
    expect(app.problem()).toBe('unsaved');
    expect(app.readTable(table)).toEqual(change(saved));

    delete faults.write;
    await app.syncUserTables();
    expect(dataIn(disk, table)).toEqual(change(saved));
  });

  test.each([
    ['truncated', format1[keyOf(table)].slice(0, -9)],
    ['empty', ''],
    ['without a format', '[1,2]'],
    ['of the wrong shape', '{"format":1,"data":"neck"}'],
    ['without data', '{"format":1}'],
  ])('text that is %s is set aside, and the other tables are untouched', async (_, text) => {
    disk[keyOf(table)] = text;
    const app = await launch(disk);
    expect(app.problem()).toBe('damaged');
    for (const other of TABLES.filter((name) => name !== table))
      expect(app.readTable(other)).toEqual(dataIn(format1, other));
    expect((await launch(disk)).problem()).toBeNull();
    expect(setAside(disk)).toEqual([text]);
  });

  test('damaged text stays in place while it cannot be set aside', async () => {
    disk[keyOf(table)] = '{"form';
    const app = await launch(disk, { write: /set-aside/ });
    app.updateTable(table, change);
    await app.syncUserTables();
    expect(disk[keyOf(table)]).toBe('{"form');
  });

  test.each([
    ['familiar', saved],
    ['strange', 'strange'],
  ])('%s data in a newer format is never overwritten', async (_, data) => {
    const text = JSON.stringify({ format: 2, data });
    disk[keyOf(table)] = text;
    const app = await launch(disk);
    app.updateTable(table, change);
    await app.syncUserTables();
    expect(disk[keyOf(table)]).toBe(text);
    expect(app.problem()).toBe('newer');
  });
});

test('a bad row costs only that row', async () => {
  const data = [heart('neck'), { routineId: 7 }, null, heart('desk')];
  const app = await launch({ [keyOf('favourites')]: JSON.stringify({ format: 1, data }) });
  expect(app.readTable('favourites')).toEqual([heart('neck'), heart('desk')]);
});

test('a bad preference costs only that preference', async () => {
  const data = { ...dataIn(format1, 'appPrefs'), sound: 11 };
  const app = await launch({ [keyOf('appPrefs')]: JSON.stringify({ format: 1, data }) });
  expect(app.readTable('appPrefs')).toEqual({ ...data, sound: 'voice' });
});

test('Scenario 10: when storage is slow and the midnight check fires first, nothing is written before loading ends', async () => {
  const disk = { ...format1 };
  const stored = dataIn(disk, 'dailyAllowance');
  let answer;
  const app = start(disk, { readDelay: new Promise((resolve) => (answer = resolve)) });
  const loading = app.loadUserTables();
  const fresh = { date: stored.date, freeUsedRoutineId: null, adUnlockedRoutineIds: [] };
  app.updateTable('dailyAllowance', (day) => (day?.date === fresh.date ? day : fresh));
  await new Promise(setImmediate);
  expect(disk).toEqual(format1);

  answer();
  await loading;
  expect(app.readTable('dailyAllowance')).toEqual(stored);
  expect(disk).toEqual(format1);
});

test('whatever fails along the way, every change is there after storage recovers', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ read: fc.boolean(), write: fc.constantFrom(/./, undefined), waits: fc.boolean() })),
      async (steps) => {
        const disk = { ...format1 };
        const faults = {};
        const app = start(disk, faults);
        void app.loadUserTables();
        const added = steps.map((_, index) => heart(`routine-${index}`));
        for (const [index, step] of steps.entries()) {
          Object.assign(faults, step);
          app.updateTable('favourites', (rows) => [...rows, added[index]]);
          if (step.waits) await app.syncUserTables();
        }
        Object.assign(faults, { read: false, write: undefined });
        await app.syncUserTables();
        expect((await launch(disk)).readTable('favourites')).toEqual([...dataIn(format1, 'favourites'), ...added]);
      },
    ),
    SEEDED,
  ));

test('whatever text a key holds, the app opens and the text is still stored', () => {
  const wrapped = fc.jsonValue().map((data) => JSON.stringify({ format: 1, data }));
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...TABLES), fc.oneof(fc.string(), fc.json(), wrapped), async (table, text) => {
      const disk = { [keyOf(table)]: text };
      await launch(disk);
      expect(Object.values(disk)).toContain(text);
    }),
    SEEDED,
  );
});
