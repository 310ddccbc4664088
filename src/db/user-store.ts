import { create, useStore } from 'zustand';

import { createStoredTable, type Change, type StorageProblem, type StoredTable } from './stored-table';
import type { AppPrefs, TableName, UserTables } from './user-schema';

/** The latest problem, as a new object each time it happens. */
export const useStorageProblem = create<{ problem: StorageProblem | null }>(() => ({ problem: null }));

const report = (problem: StorageProblem) => useStorageProblem.setState({ problem });

const tables: { [Name in TableName]: StoredTable<UserTables[Name]> } = {
  customTimes: createStoredTable('customTimes', report),
  favourites: createStoredTable('favourites', report),
  recentRuns: createStoredTable('recentRuns', report),
  dailyAllowance: createStoredTable('dailyAllowance', report),
  appPrefs: createStoredTable('appPrefs', report),
};

export function useTable<Name extends TableName>(name: Name): UserTables[Name] {
  const { memory }: StoredTable<UserTables[Name]> = tables[name];
  return useStore(memory).value;
}

export const usePref = <Field extends keyof AppPrefs>(field: Field) =>
  useStore(tables.appPrefs.memory, ({ value }) => value[field]);

export const readTable = <Name extends TableName>(name: Name): UserTables[Name] => tables[name].memory.getState().value;

/**
 * Changes a table at once and saves it soon after. `change` must be pure and work from its argument: if the table has
 * not been read yet, it is applied again to what the read finds.
 */
export const updateTable = <Name extends TableName>(name: Name, change: Change<UserTables[Name]>) =>
  tables[name].update(change);

export const updatePrefs = (changes: Partial<AppPrefs>) =>
  updateTable('appPrefs', (prefs) => ({ ...prefs, ...changes }));

export const loadUserTables = () => Promise.all(Object.values(tables).map((table) => table.load()));

/** Tries any failed read or write again. */
export const syncUserTables = () => Promise.all(Object.values(tables).map((table) => table.sync()));
