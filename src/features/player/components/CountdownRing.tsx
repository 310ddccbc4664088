import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colours } from '@/lib/theme';
import { counted } from '@/lib/words';

import { useRun } from '../hooks/useRun';
import { useRunMotion } from '../hooks/useRunMotion';
import { countdownOf, stageOf } from '../moment';
import { isPlaying, type Run } from '../run';
import type { SessionStore } from '../session-store';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const fractionLeft = (run: Run) => countdownOf(run).fraction;

export function CountdownRing({ store, size }: { store: SessionStore; size: number }) {
  const { seconds, isWorking } = useRun(store, (run) => ({
    seconds: countdownOf(run).seconds,
    isWorking: isPlaying(run) && stageOf(run) !== 'lead-in',
  }));
  const fraction = useRunMotion(store, fractionLeft);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
  const fontSize = size * (seconds < 100 ? 0.5 : 0.38);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${counted(seconds, 'second')} left`}
      className="items-center justify-center rounded-full bg-ground/60"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size} viewBox="1 1 98 98">
          <Circle {...RING} stroke={colours.outline} />
          <AnimatedCircle
            {...RING}
            stroke={isWorking ? colours.lime : colours.soft}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arc}
          />
        </Svg>
      </View>
      <Text
        variant="numeral"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: -fontSize / 25 }}
      >
        {seconds}
      </Text>
    </View>
  );
}
