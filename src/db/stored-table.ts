import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import { decodeTable, encodeTable } from './table-format';
import { EMPTY_TABLES, type TableName, type UserTables } from './user-schema';

export type StorageProblem = 'unread' | 'unsaved' | 'damaged' | 'newer';
export type Change<Value> = (value: Value) => Value;

export interface StoredTable<Value> {
  memory: StoreApi<{ value: Value }>;
  load(): Promise<void>;
  update(change: Change<Value>): void;
  /** Finishes whatever reading or writing is outstanding. */
  sync(): Promise<void>;
}

/** A table held in memory and written back on change. It never writes over text that it has not read and kept. */
export function createStoredTable<Name extends TableName>(
  name: Name,
  report: (problem: StorageProblem) => void,
): StoredTable<UserTables[Name]> {
  const key = `sinew.user.${name}`;
  const memory = createStore(() => ({ value: EMPTY_TABLES[name] }));
  let access: 'unread' | 'writable' | 'newer' = 'unread';
  let changesBeforeRead: Change<UserTables[Name]>[] = [];
  let saved: UserTables[Name] | undefined;
  let damagedText: string | null = null;
  let work = Promise.resolve();

  async function read() {
    const text = await AsyncStorage.getItem(key);
    const { value, condition } = decodeTable(name, text);
    const changed = changesBeforeRead.reduce((current, change) => change(current), value);
    changesBeforeRead = [];
    access = condition === 'newer' ? 'newer' : 'writable';
    damagedText = condition === 'damaged' ? text : null;
    saved = condition === 'damaged' ? undefined : value;
    memory.setState({ value: changed });
    if (condition !== 'sound') report(condition);
  }

  async function write() {
    if (damagedText !== null) {
      await AsyncStorage.setItem(`sinew.set-aside.${name}.${Date.now()}`, damagedText);
      damagedText = null;
    }
    const { value } = memory.getState();
    if (value === saved) return;
    saved = undefined;
    await AsyncStorage.setItem(key, encodeTable(value));
    saved = value;
  }

  function sync() {
    work = work
      .then(async () => {
        if (access === 'unread') await read();
        if (access === 'writable') await write();
      })
      .catch(() => report(access === 'unread' ? 'unread' : 'unsaved'));
    return work;
  }

  return {
    memory,
    sync,
    load() {
      access = 'unread';
      return sync();
    },
    update(change) {
      if (access === 'unread') changesBeforeRead.push(change);
      const before = memory.getState().value;
      const value = change(before);
      if (value === before) return;
      memory.setState({ value });
      if (access === 'newer') report('newer');
      else void sync();
    },
  };
}
