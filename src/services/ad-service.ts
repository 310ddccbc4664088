import type { ReactNode } from 'react';

export type RewardedResult = 'rewarded' | 'closed' | 'unavailable';

/** What Sinew needs from an ad network. */
export interface AdService {
  /** Loads a rewarded video. False when there is none or the device is offline. */
  isRewardedAvailable(): Promise<boolean>;
  /** Plays the loaded video, and settles when it has left the screen. */
  showRewarded(): Promise<RewardedResult>;
  renderBanner(): ReactNode;
  /** Shows the network's consent form where the law asks for one, and settles once ads may be requested. */
  requestConsentIfRequired(): Promise<void>;
}
