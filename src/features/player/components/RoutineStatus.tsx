import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatClock } from '@/features/routines/duration';

import { formatItemPosition } from '../guidance';
import { useRun } from '../hooks/useRun';
import { routineLeftMs } from '../moment';
import type { SessionStore } from '../session-store';

/** The current item's position and the routine's remaining time. */
export function RoutineStatus({ store }: { store: SessionStore }) {
  const { itemPosition, remainingSec } = useRun(store, (run) => ({
    itemPosition: run.timeline.items.length > 1 ? formatItemPosition(run) : undefined,
    remainingSec: Math.ceil(routineLeftMs(run) / 1000),
  }));

  return (
    <View className="flex-1 pl-2">
      {itemPosition && (
        <Text variant="fact" maxFontSizeMultiplier={1.2} className="text-ink">
          {itemPosition}
        </Text>
      )}
      <Text variant="fact" maxFontSizeMultiplier={1.2} className="text-soft" style={{ fontVariant: ['tabular-nums'] }}>
        {`${formatClock(remainingSec)} to go`}
      </Text>
    </View>
  );
}
