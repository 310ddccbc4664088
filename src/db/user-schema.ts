import * as v from 'valibot';

const id = v.pipe(v.string(), v.nonEmpty());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());

/** `refId` lets a time follow its item when a content update reorders the routine. */
export const customTime = v.object({ routineId: id, itemIndex: count, refId: id, seconds: count });
export const favourite = v.object({ routineId: id, createdAt: timestamp });
export const recentRun = v.object({ id, routineId: id, finishedAt: timestamp, completed: v.boolean() });

export const dailyAllowance = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  freeUsedRoutineId: v.nullable(id),
  adUnlockedRoutineIds: v.array(id),
});

/** A missing or damaged preference falls back alone. */
export const appPrefs = v.object({
  healthNoticeAcceptedAt: v.fallback(v.nullable(timestamp), null),
  contentVersion: v.fallback(count, 0),
  runsSinceRatePrompt: v.fallback(count, 0),
  lastRatePromptAt: v.fallback(v.nullable(timestamp), null),
  sound: v.fallback(v.picklist(['voice', 'chimes', 'silent']), 'voice'),
  sideChangeSec: v.fallback(v.picklist([0, 5]), 0),
});

export type CustomTime = v.InferOutput<typeof customTime>;
export type Favourite = v.InferOutput<typeof favourite>;
export type RecentRun = v.InferOutput<typeof recentRun>;
export type DailyAllowance = v.InferOutput<typeof dailyAllowance>;
export type AppPrefs = v.InferOutput<typeof appPrefs>;

export interface UserTables {
  customTimes: CustomTime[];
  favourites: Favourite[];
  recentRuns: RecentRun[];
  dailyAllowance: DailyAllowance | null;
  appPrefs: AppPrefs;
}

export type TableName = keyof UserTables;

export const EMPTY_TABLES: UserTables = {
  customTimes: [],
  favourites: [],
  recentRuns: [],
  dailyAllowance: null,
  appPrefs: v.getFallbacks(appPrefs),
};
