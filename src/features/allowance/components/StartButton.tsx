import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Routine } from '@/data/schema';

import type { RoutineAccess } from '../allowance';
import { useRoutineAccess } from '../hooks/useRoutineAccess';
import { useRoutineStart } from '../hooks/useRoutineStart';
import { UnlockSheet } from './UnlockSheet';

const ACCESS_NOTES: Record<RoutineAccess, string> = {
  free: 'Start uses today’s free routine',
  unlocked: 'Unlocked until midnight',
  locked: 'Locked: today’s free routine is used',
};

export function StartButton({ routine, onStart }: { routine: Routine; onStart: () => void }) {
  const access = useRoutineAccess(routine.id);
  const { status, start, watchAd, dismiss } = useRoutineStart(routine.id, onStart);
  return (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center text-[13px] leading-[16px]">
        {ACCESS_NOTES[access]}
      </Text>
      <Button label="Start" icon={access === 'locked' ? 'lock-closed' : 'play'} onPress={start} />
      <UnlockSheet routineTitle={routine.title} status={status} onWatchAd={watchAd} onClose={dismiss} />
    </>
  );
}
