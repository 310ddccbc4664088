import type { AppPrefs } from '@/db/user-schema';

const RUNS_BEFORE_OFFER = 3;
const MS_BETWEEN_OFFERS = 90 * 24 * 60 * 60 * 1000;

export const countCompletedRun = (prefs: AppPrefs): AppPrefs => ({
  ...prefs,
  runsSinceRatePrompt: prefs.runsSinceRatePrompt + 1,
});

export const noteOffer = (prefs: AppPrefs, now: Date): AppPrefs => ({
  ...prefs,
  runsSinceRatePrompt: 0,
  lastRatePromptAt: now.toISOString(),
});

export function isOfferDue({ runsSinceRatePrompt, lastRatePromptAt }: AppPrefs, now: Date) {
  if (runsSinceRatePrompt < RUNS_BEFORE_OFFER) return false;
  return lastRatePromptAt === null || now.getTime() - Date.parse(lastRatePromptAt) >= MS_BETWEEN_OFFERS;
}
