import AsyncStorage from '@react-native-async-storage/async-storage';

import { catalogue, CONTENT_VERSION } from '@/data/catalogue';

import format1 from '../../test/saved-stores/format-1.json';
import { installContent } from './install-content';
import { loadUserTables, readTable, syncUserTables, updatePrefs } from './user-store';

const storedContent = async (table) => JSON.parse(await AsyncStorage.getItem(`sinew.content.${table}`));
const userKeys = () => AsyncStorage.multiGet(Object.keys(format1));

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(format1));
  await loadUserTables();
  await installContent();
  await syncUserTables();
  AsyncStorage.multiSet.mockClear();
});

test('a first run stores each table and the content version, and the next writes nothing', async () => {
  for (const [table, rows] of Object.entries(catalogue)) expect(await storedContent(table)).toEqual(rows);
  expect(readTable('appPrefs').contentVersion).toBe(CONTENT_VERSION);
  await installContent();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test.each(Object.keys(catalogue))('damaged %s are rebuilt, and user keys are kept', async (table) => {
  const before = await userKeys();
  for (const text of ['[{"id":', '{"wrong":"shape"}']) {
    await AsyncStorage.setItem(`sinew.content.${table}`, text);
    await installContent();
    expect(await storedContent(table)).toEqual(catalogue[table]);
  }
  expect(await userKeys()).toEqual(before);
});

test('a failed read rebuilds the content keys', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('read failed'));
  await installContent();
  expect(AsyncStorage.multiSet.mock.calls[0][0]).toHaveLength(Object.keys(catalogue).length);
});

test('a new version is recorded only once its content is stored', async () => {
  updatePrefs({ contentVersion: CONTENT_VERSION + 1 });
  await syncUserTables();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('write failed'));
  await installContent();
  expect(readTable('appPrefs').contentVersion).toBe(CONTENT_VERSION + 1);
  await installContent();
  expect(readTable('appPrefs').contentVersion).toBe(CONTENT_VERSION);
});
