import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { Routine } from '@/data/schema';
import { adjustTime } from '@/features/routines/adjust-time';
import { TimeStepper } from '@/features/routines/components/TimeStepper';
import { STEP_SEC } from '@/features/routines/custom-times';
import { classes } from '@/lib/classes';

import { useKeys } from '../hooks/useKeys';
import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { useRun } from '../hooks/useRun';
import { currentStep } from '../run';
import type { SessionStore } from '../session-store';
import { UpNext } from './UpNext';

const disc = (size: number) => ({ style: { width: size, height: size }, iconSize: Math.round(size * 0.42) });

export function PlayerControls({ store, routine }: { store: SessionStore; routine: Routine }) {
  const { isCompact, ...sizes } = usePlayerSizes();
  const { item, next, paused } = useRun(store, (run) => ({
    item: currentStep(run).item,
    next: run.timeline.steps.at(run.stepIndex + 1),
    paused: run.pause !== null,
  }));

  const back = () => store.send({ type: 'back' });
  const skip = () => store.send({ type: 'skip' });
  const togglePause = () => store.send(paused ? { type: 'resume' } : { type: 'pause', reason: 'user' });
  const adjust = (changeSec: number) => adjustTime(routine, item, changeSec);
  const timeKeys = { '+': () => adjust(STEP_SEC), '=': () => adjust(STEP_SEC), '-': () => adjust(-STEP_SEC) };
  useKeys(store, { ' ': togglePause, arrowleft: back, arrowright: skip, ...(!routine.continuous && timeKeys) });

  const stepper = !routine.continuous && <TimeStepper item={item} onAdjust={adjust} />;
  const transport = (
    <View className={classes('flex-row items-center justify-center', isCompact ? 'gap-1.5' : 'gap-7')}>
      <IconButton icon="play-skip-back" label="Back" onPress={back} {...disc(sizes.skip)} />
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        variant="primary"
        onPress={togglePause}
        {...disc(sizes.pause)}
      />
      <IconButton icon="play-skip-forward" label="Skip" onPress={skip} {...disc(sizes.skip)} />
    </View>
  );

  return isCompact ? (
    <View className={classes('flex-row items-center pt-1', stepper ? 'justify-between' : 'justify-center')}>
      {stepper}
      {transport}
    </View>
  ) : (
    <View className="gap-3">
      <View className="flex-row items-center gap-3 border-t border-line pt-3">
        {stepper}
        <UpNext step={next} />
      </View>
      {transport}
    </View>
  );
}
