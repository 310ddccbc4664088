import { create } from 'zustand';

import { AlertDialog } from '@/components/ui/alert-dialog';
import type { RewardedResult } from '@/services/ad-service';

const usePlayingAd = create<{ seconds: number; close: () => void } | null>(() => null);

export function playPlaceholderAd(seconds: number, resultAtEnd: RewardedResult) {
  return new Promise<RewardedResult>((resolve) => {
    const timer = setTimeout(() => finish(resultAtEnd), seconds * 1000);
    function finish(result: RewardedResult) {
      clearTimeout(timer);
      usePlayingAd.setState(null);
      resolve(result);
    }
    usePlayingAd.setState({ seconds, close: () => finish('closed') });
  });
}

export function PlaceholderAd() {
  const ad = usePlayingAd();
  if (!ad) return null;
  return (
    <AlertDialog
      open
      icon="film-outline"
      title="Placeholder ad"
      message={`A rewarded video would play here. This one lasts ${ad.seconds} seconds.`}
      primary={{ label: 'Close ad', onPress: ad.close }}
      onDismiss={ad.close}
    />
  );
}
