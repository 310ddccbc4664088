import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { formatClock } from '@/features/routines/duration';
import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

import { useRun, useRunMotion } from '../hooks/useRun';
import { itemProgress, routineLeftMs } from '../moment';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';

function Fill({ store }: { store: SessionStore }) {
  const progress = useRunMotion(store, itemProgress);
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[{ flex: 1, backgroundColor: colours.ink, transformOrigin: 'left' }, filled]} />;
}

/** One mark for each item, which in a continuous flow are its cue markers. */
export function RoutineProgress({ store }: { store: SessionStore }) {
  const { index, count, leftSec } = useRun(store, (run) => ({
    index: currentStep(run).item.index,
    count: run.timeline.items.length,
    leftSec: Math.ceil(routineLeftMs(run) / 1000),
  }));
  const place = `${index + 1} of ${count}`;
  const timeLeft = `${formatClock(leftSec)} to go`;

  return (
    <View className="flex-1 gap-1.5 pt-2">
      <View
        accessible
        role="progressbar"
        aria-label="Routine"
        aria-valuemin={0}
        aria-valuemax={count}
        aria-valuenow={index}
        aria-valuetext={place}
        className={classes('h-1 flex-row', count > 12 ? 'gap-0.5' : 'gap-1')}
      >
        {Array.from({ length: count }, (_, mark) => (
          <View
            key={mark}
            className={classes('flex-1 overflow-hidden rounded-full', mark < index ? 'bg-ink' : 'bg-outline')}
          >
            {mark === index && <Fill store={store} />}
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        {[count > 1 ? place : '', timeLeft].map((fact, order) => (
          <Text
            key={order}
            variant="fact"
            maxFontSizeMultiplier={1.2}
            className="text-soft"
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {fact}
          </Text>
        ))}
      </View>
    </View>
  );
}
