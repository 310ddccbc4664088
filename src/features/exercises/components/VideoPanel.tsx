import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ClipView, type ClipViewProps } from '@/components/clip/ClipView';
import { IconButton } from '@/components/ui/icon-button';

interface VideoPanelProps extends ClipViewProps {
  paused: boolean;
  onPausedChange: (paused: boolean) => void;
  /** Chooses what to watch. */
  switcher?: ReactNode;
  /** More buttons, before Pause. */
  children?: ReactNode;
}

/** A clip with its controls beneath it, so that nothing covers the figure. */
export function VideoPanel({ onPausedChange, switcher, children, ...clipProps }: VideoPanelProps) {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width, height * 0.54));
  const { paused } = clipProps;
  return (
    <View className="items-center">
      <ClipView {...clipProps} style={{ width: size, height: size }} />
      <View className="w-full max-w-reading flex-row flex-wrap items-center gap-2 px-4 pb-3 pt-1">
        {switcher}
        <View className="grow flex-row justify-end gap-2">
          {children}
          <IconButton
            icon={paused ? 'play' : 'pause'}
            label={paused ? 'Play' : 'Pause'}
            variant="primary"
            iconSize={20}
            onPress={() => onPausedChange(!paused)}
          />
        </View>
      </View>
    </View>
  );
}
