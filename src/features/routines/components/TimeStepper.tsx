import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import { MAX_SEC, STEP_SEC } from '../custom-times';
import type { TimelineItem } from '../timeline';
import { Seconds } from './Seconds';

interface TimeStepperProps {
  item: TimelineItem;
  onAdjust: (changeSec: number) => void;
}

export function TimeStepper({ item: { movement, seconds, minSec }, onAdjust }: TimeStepperProps) {
  // Native Text ignores aria-live, and a LiveRegion would announce every row of a list on mount.
  function adjustAndAnnounce(changeSec: number) {
    onAdjust(changeSec);
    AccessibilityInfo.announceForAccessibility(`${seconds + changeSec} seconds`);
  }

  return (
    <View className="flex-row items-center rounded-full bg-raised">
      <IconButton
        icon="remove"
        label={`Less time for ${movement.name}`}
        accessibilityHint={`Now ${seconds} seconds`}
        variant="ghost"
        colour="ink"
        iconSize={20}
        disabled={seconds <= minSec}
        onPress={() => adjustAndAnnounce(-STEP_SEC)}
      />
      <Seconds value={seconds} aria-live="polite" maxFontSizeMultiplier={1.2} className="-mx-1 min-w-10 text-center" />
      <IconButton
        icon="add"
        label={`More time for ${movement.name}`}
        accessibilityHint={`Now ${seconds} seconds`}
        variant="ghost"
        colour="ink"
        iconSize={20}
        disabled={seconds >= MAX_SEC}
        onPress={() => adjustAndAnnounce(STEP_SEC)}
      />
    </View>
  );
}
