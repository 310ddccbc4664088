import { create } from 'zustand';

import { EMPTY_TABLES, type AppPrefs, type TableName, type UserTables } from './user-schema';

const useUserTables = create<UserTables>(() => EMPTY_TABLES);

export const useTable = <Name extends TableName>(name: Name) => useUserTables((tables) => tables[name]);

export const readTable = <Name extends TableName>(name: Name) => useUserTables.getState()[name];

export function updateTable<Name extends TableName>(name: Name, change: (value: UserTables[Name]) => UserTables[Name]) {
  useUserTables.setState({ [name]: change(readTable(name)) });
}

export const updatePrefs = (changes: Partial<AppPrefs>) =>
  updateTable('appPrefs', (prefs) => ({ ...prefs, ...changes }));

export async function loadUserTables() {
  useUserTables.setState(EMPTY_TABLES);
}
