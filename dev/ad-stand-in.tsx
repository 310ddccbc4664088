import type { AdService } from '@/services/ad-service';

import { useBehaviour } from './ad-behaviour';
import { playPlaceholderAd } from './PlaceholderAd';
import { PlaceholderBanner } from './PlaceholderBanner';

export const adStandIn: AdService = {
  async isRewardedAvailable() {
    const behaviour = useBehaviour.getState();
    if (behaviour === 'hang') return new Promise(() => {});
    return behaviour !== 'unavailable' && navigator.onLine !== false;
  },
  async showRewarded() {
    const behaviour = useBehaviour.getState();
    if (behaviour === 'throw') throw new Error('The placeholder ad was set to throw');
    if (behaviour === 'unavailable') return 'unavailable';
    return playPlaceholderAd(behaviour === 'long' ? 30 : 2, behaviour === 'close' ? 'closed' : 'rewarded');
  },
  renderBanner: () => <PlaceholderBanner />,
  async requestConsentIfRequired() {},
};
