import { Image } from 'expo-image';
import { memo, startTransition, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { frames } from '../frames';

const PICTURE = { alt: '', contentFit: 'fill', loading: 'eager', draggable: false } as const;

interface CellProps {
  index: number;
  height: number;
  small: boolean;
  sharp: boolean;
  onDrawn: (index: number) => void;
}

const Cell = memo(function Cell({ index, height, small, sharp, onDrawn }: CellProps) {
  const [sharpDrawn, setSharpDrawn] = useState(false);
  const [smallDrawn, setSmallDrawn] = useState(false);
  // A sharp picture stays until the small one can take its place.
  if (sharpDrawn && smallDrawn && !sharp) setSharpDrawn(false);
  return (
    <View style={{ height }}>
      {small && (
        <Image
          {...PICTURE}
          source={frames[index].small}
          // The pictures are cut out, so the small one's soft edge would show round the sharp one.
          style={[StyleSheet.absoluteFill, { opacity: sharpDrawn ? 0 : 1 }]}
          onDisplay={() => {
            setSmallDrawn(true);
            onDrawn(index);
          }}
        />
      )}
      {(sharp || sharpDrawn) && (
        <Image
          {...PICTURE}
          source={frames[index].sharp}
          priority="high"
          style={StyleSheet.absoluteFill}
          onDisplay={() => {
            setSharpDrawn(true);
            onDrawn(index);
          }}
        />
      )}
    </View>
  );
});

interface FrameStripProps {
  shownFrame: DerivedValue<number>;
  restFrame: number;
  height: number;
  onDrawn: (index: number) => void;
}

/**
 * Every frame in one column that slides behind a window, like film, so that a turn changes one transform and loads
 * nothing. The sharp picture of the frame at rest loads first, and the small ones follow.
 */
export function FrameStrip({ shownFrame, restFrame, height, onDrawn }: FrameStripProps) {
  const [started, setStarted] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: -shownFrame.get() * height }] }));
  const markDrawn = useCallback(
    (index: number) => {
      onDrawn(index);
      startTransition(() => setStarted(true));
    },
    [onDrawn],
  );

  return (
    <View className="overflow-hidden" style={{ height }}>
      <Animated.View style={slide}>
        {frames.map(({ angleDeg }, index) => (
          <Cell
            key={angleDeg}
            index={index}
            height={height}
            small={started}
            sharp={index === restFrame}
            onDrawn={markDrawn}
          />
        ))}
      </Animated.View>
    </View>
  );
}
