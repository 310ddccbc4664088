import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

import { formatItemPosition } from '../guidance';
import { useRun } from '../hooks/useRun';
import { useRunMotion } from '../hooks/useRunMotion';
import { itemProgress } from '../moment';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';

function Fill({ store }: { store: SessionStore }) {
  const progress = useRunMotion(store, itemProgress);
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[{ flex: 1, backgroundColor: colours.ink, transformOrigin: 'left' }, filled]} />;
}

/** One mark for each item, which in a continuous flow are its cue markers. */
export function RoutineProgress({ store }: { store: SessionStore }) {
  const { index, count, itemPosition } = useRun(store, (run) => ({
    index: currentStep(run).item.index,
    count: run.timeline.items.length,
    itemPosition: formatItemPosition(run),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Routine"
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={index}
      aria-valuetext={itemPosition}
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
  );
}
