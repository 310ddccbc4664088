import { openURL } from 'expo-linking';
import * as StoreReview from 'expo-store-review';

export interface ReviewService {
  /** Asks for the system's review sheet. False where there is none. */
  showSheet(): Promise<boolean>;
  /** The store page named in the app config. */
  storeUrl(): string | null;
  openUrl(url: string): Promise<unknown>;
}

export const deviceReview: ReviewService = {
  async showSheet() {
    if (!(await StoreReview.isAvailableAsync())) return false;
    await StoreReview.requestReview();
    return true;
  },
  storeUrl: StoreReview.storeUrl,
  openUrl: openURL,
};
