import type { AdService } from '@/services/ad-service';

/** Asks for consent once, before the first ad is requested. If asking fails, the next ad asks again. */
export function withConsent(ads: AdService): AdService {
  let consent: Promise<void> | undefined;
  const ask = async () =>
    (consent ??= ads.requestConsentIfRequired().catch((error: unknown) => {
      consent = undefined;
      throw error;
    }));
  return {
    requestConsentIfRequired: ask,
    isRewardedAvailable: () => ask().then(() => ads.isRewardedAvailable()),
    showRewarded: () => ads.showRewarded(),
    renderBanner: () => ads.renderBanner(),
  };
}
