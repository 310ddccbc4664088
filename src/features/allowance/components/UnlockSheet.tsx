import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LiveRegion } from '@/components/ui/live-region';
import { Text } from '@/components/ui/text';

import type { UnlockStatus } from '../hooks/useRoutineStart';

const SETBACKS: Partial<Record<UnlockStatus, string>> = {
  unavailable: 'No video available right now – try later',
  closed: 'The ad was closed early, so the routine is still locked',
};

interface UnlockSheetProps {
  routineTitle: string;
  status: UnlockStatus | undefined;
  onWatchAd: () => void;
  onClose: () => void;
}

export function UnlockSheet({ routineTitle, status, onWatchAd, onClose }: UnlockSheetProps) {
  const setback = status && SETBACKS[status];
  return (
    <BottomSheet open={status !== undefined} title={`Unlock ${routineTitle}`} onClose={onClose}>
      <View>
        <Text>You have used today’s free routine. One short ad opens this one until midnight.</Text>
        <LiveRegion message={setback}>
          {setback && (
            <View className="mt-4 flex-row items-center gap-2.5 rounded-card border border-outline bg-raised p-3">
              <Icon name="videocam-off-outline" colour="soft" />
              <Text variant="label" className="flex-1">
                {setback}
              </Text>
            </View>
          )}
        </LiveRegion>
      </View>
      <View className="gap-2">
        <Button label="Watch ad to unlock" icon="play-circle" busy={status === 'waiting'} onPress={onWatchAd} />
        <Button label="Come back tomorrow" variant="secondary" onPress={onClose} />
      </View>
      <View className="flex-row gap-3 border-t border-line pt-4">
        <Icon name="sparkles" size={18} colour="soft" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">Premium coming soon</Text>
          <Text variant="caption">No ads, unlimited routines, routine creation and progress.</Text>
        </View>
      </View>
    </BottomSheet>
  );
}
