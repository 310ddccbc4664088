import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { colours } from '@/lib/theme';

const RAY_COUNT = 12;
const RAY_STYLE = {
  position: 'absolute',
  width: 3,
  height: 10,
  borderRadius: 2,
  backgroundColor: colours.lime,
} as const;

function Ray({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const flight = useAnimatedStyle(() => ({
    opacity: index % 2 ? 0.3 : 0.7,
    transform: [{ rotate: `${(360 / RAY_COUNT) * index}deg` }, { translateY: -progress.get() * (index % 2 ? 47 : 51) }],
  }));
  return <Animated.View style={[RAY_STYLE, flight]} />;
}

/** A tick that springs up inside a ring of rays. With reduced motion it is simply there. */
export function Celebration() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.back(2)) })), [progress]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: 0.5 + progress.get() / 2 }] }));

  return (
    <View aria-hidden className="h-32 w-32 items-center justify-center">
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Ray key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={growth}>
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-lime">
          <Icon name="checkmark" size={42} colour="onLime" />
        </View>
      </Animated.View>
    </View>
  );
}
