import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import type { Routine } from '@/data/schema';
import { classes } from '@/lib/classes';

import { useCues } from '../hooks/useCues';
import { useKeys } from '../hooks/useKeys';
import { usePlayerExit } from '../hooks/usePlayerExit';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRecentRecord } from '../hooks/useRecentRecord';
import { useRun } from '../hooks/useRun';
import { useSession } from '../hooks/useSession';
import { questionOf } from '../run';
import { CountdownRing } from './CountdownRing';
import { PlayerControls } from './PlayerControls';
import { PlayerQuestion } from './PlayerQuestion';
import { PlayerVideo } from './PlayerVideo';
import { RoutineProgress } from './RoutineProgress';
import { RoutineStatus } from './RoutineStatus';
import { StageLabels } from './StageLabels';
import { StepCaption } from './StepCaption';

export function Player({ routine }: { routine: Routine }) {
  const insets = useSafeAreaInsets();
  const { ring, isCompact } = usePlayerSizes();
  const store = useSession(routine);
  const { muted, toggleMuted } = useCues(store);
  useRecentRecord(store, routine.id);
  const { askToLeave, leave } = usePlayerExit(store, routine.id);
  useKeys(store, { m: toggleMuted, escape: askToLeave });
  const isAsking = useRun(store, (run) => questionOf(run) !== undefined);
  // In a browser, a dialog hides the controls behind it from screen readers but leaves them focusable.
  const behindDialog: object | undefined = Platform.select({ web: { inert: isAsking } });
  const gutter = isCompact ? 'px-4' : 'px-5';

  return (
    <View
      role="main"
      aria-label={routine.title}
      className="flex-1 bg-ground"
      style={{ paddingBottom: Math.max(insets.bottom, isCompact ? 12 : 20) }}
    >
      <View className="flex-1 overflow-hidden rounded-b-[28px] bg-stage" style={{ paddingTop: insets.top }}>
        {/* The figure can reach any corner of a clip, so the header is laid out above the video. */}
        <View className={classes('gap-2 pt-2', gutter)}>
          <RoutineProgress store={store} />
          <View className="flex-row gap-1" style={{ height: ring }}>
            <View className="flex-1 justify-between">
              <View className="-ml-3 -mt-1.5 flex-row items-center" {...behindDialog}>
                <IconButton icon="close" label="Close" variant="ghost" iconSize={26} onPress={askToLeave} />
                <IconButton
                  icon={muted ? 'volume-mute' : 'volume-high'}
                  label={muted ? 'Unmute' : 'Mute'}
                  variant="ghost"
                  onPress={toggleMuted}
                />
                <RoutineStatus store={store} />
              </View>
              <StageLabels store={store} />
            </View>
            <CountdownRing store={store} size={ring} />
          </View>
        </View>
        <View className="flex-1 justify-end">
          <PlayerVideo store={store} />
        </View>
      </View>
      <View className={classes('w-full max-w-[760px] self-center', gutter)}>
        <StepCaption store={store} />
        <View {...behindDialog}>
          <PlayerControls store={store} routine={routine} />
        </View>
      </View>
      <PlayerQuestion store={store} onLeave={leave} />
    </View>
  );
}
