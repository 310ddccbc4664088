import AsyncStorage from '@react-native-async-storage/async-storage';

import { catalogue, CONTENT_VERSION } from '@/data/catalogue';

import { readTable, updatePrefs } from './user-store';

async function isStored(entries: [string, string][]) {
  const stored = new Map(await AsyncStorage.multiGet(entries.map(([key]) => key)).catch(() => []));
  return entries.every(([key, text]) => stored.get(key) === text);
}

/** Builds the content keys from the catalogue on a first run, for a new content version, or when they cannot be read. */
export async function installContent() {
  const entries = Object.entries(catalogue).map(([table, rows]): [string, string] => [
    `sinew.content.${table}`,
    JSON.stringify(rows),
  ]);
  if (readTable('appPrefs').contentVersion === CONTENT_VERSION && (await isStored(entries))) return;
  try {
    await AsyncStorage.multiSet(entries);
    updatePrefs({ contentVersion: CONTENT_VERSION });
  } catch {
    // Screens have the catalogue in memory, and the next launch tries again.
  }
}
