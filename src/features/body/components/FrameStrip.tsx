import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { FRAME_COUNT } from '../turning';

interface FrameStripProps {
  shownFrame: DerivedValue<number>;
  height: number;
  children: ReactNode;
}

/** Clips a column of frames, each `height` tall, to `shownFrame`. A rotation changes one transform and loads nothing. */
export function FrameStrip({ shownFrame, height, children }: FrameStripProps) {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: -shownFrame.get() * height }] }));
  return (
    <View className="overflow-hidden" style={{ height }}>
      <Animated.View style={[{ height: FRAME_COUNT * height }, slide]}>{children}</Animated.View>
    </View>
  );
}
