import type { AdService, RewardedResult } from '@/services/ad-service';

/** The limit covers getting an ad, not watching it. */
const LOAD_LIMIT_MS = 8000;

function loadsInTime(ads: AdService): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), LOAD_LIMIT_MS);
    ads
      .isRewardedAvailable()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Gets an ad and plays it, unless the user has given up meanwhile. Any failure counts as no video. */
export async function watchRewardedAd(ads: AdService | undefined, signal: AbortSignal): Promise<RewardedResult> {
  try {
    if (!ads || !(await loadsInTime(ads))) return 'unavailable';
    return signal.aborted ? 'closed' : await ads.showRewarded();
  } catch {
    return 'unavailable';
  }
}
