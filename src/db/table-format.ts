import * as v from 'valibot';

import {
  appPrefs,
  customTime,
  dailyAllowance,
  EMPTY_TABLES,
  favourite,
  recentRun,
  type TableName,
  type UserTables,
} from './user-schema';

/** Raise this when a stored shape changes, and keep reading the older ones. */
const STORAGE_FORMAT = 1;

const envelope = v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.optional(v.unknown()) });

/** Takes what is usable from stored data, and says whether that was all of it. Throws if none is. */
type Reader<Value> = (data: unknown) => { value: Value; whole: boolean };

const rowsOf =
  <Row>(row: v.GenericSchema<Row>): Reader<Row[]> =>
  (data) => {
    const stored = v.parse(v.array(v.unknown()), data);
    const value = stored.filter((candidate) => v.is(row, candidate));
    return { value, whole: value.length === stored.length };
  };

const READERS: { [Name in TableName]: Reader<UserTables[Name]> } = {
  customTimes: rowsOf(customTime),
  favourites: rowsOf(favourite),
  recentRuns: rowsOf(recentRun),
  dailyAllowance: (data) => ({ value: v.parse(v.nullable(dailyAllowance), data), whole: true }),
  appPrefs: (data) => {
    const stored = v.parse(v.record(v.string(), v.unknown()), data);
    const value = v.parse(appPrefs, stored);
    const kept: Record<string, unknown> = value;
    return { value, whole: Object.keys(stored).every((field) => kept[field] === stored[field]) };
  },
};

export const encodeTable = (data: UserTables[TableName]) => JSON.stringify({ format: STORAGE_FORMAT, data });

export function decodeTable<Name extends TableName>(
  name: Name,
  text: string | null,
): { value: UserTables[Name]; condition: 'sound' | 'damaged' | 'newer' } {
  if (text === null) return { value: EMPTY_TABLES[name], condition: 'sound' };
  let newer = false;
  try {
    const { format, data } = v.parse(envelope, JSON.parse(text));
    newer = format > STORAGE_FORMAT;
    const { value, whole } = READERS[name](data);
    if (newer) return { value, condition: 'newer' };
    return { value, condition: whole ? 'sound' : 'damaged' };
  } catch {
    return { value: EMPTY_TABLES[name], condition: newer ? 'newer' : 'damaged' };
  }
}
