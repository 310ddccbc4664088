import { openURL } from 'expo-linking';
import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';

export interface ReviewService {
  /** Asks for the system's review sheet. False where there is none. */
  showSheet(): Promise<boolean>;
  /** False where the app config names no store page. */
  openStorePage(): Promise<boolean>;
}

export const deviceReview: ReviewService = {
  async showSheet() {
    const available = await isAvailableAsync();
    if (available) await requestReview();
    return available;
  },
  async openStorePage() {
    const url = storeUrl();
    if (url) await openURL(url);
    return Boolean(url);
  },
};
