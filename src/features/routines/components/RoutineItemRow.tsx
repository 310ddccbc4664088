import { Pressable, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { classes } from '@/lib/classes';
import { counted } from '@/lib/words';

import { roundMs, toMs } from '../movement';
import { formatSide } from '../side';
import { toWholeRounds, type TimelineItem } from '../timeline';
import { Seconds } from './Seconds';
import { TimeStepper } from './TimeStepper';

interface RoutineItemRowProps {
  item: TimelineItem;
  /** Absent for an item that has no page of its own. */
  onOpen?: () => void;
  /** Absent where the time is fixed. */
  onAdjust?: (changeSec: number) => void;
}

function factOf({ movement, sides, seconds }: TimelineItem) {
  if (movement.phases) return counted(toWholeRounds(toMs(seconds), movement) / roundMs(movement), 'round');
  if (sides.length > 1) return 'Each side';
  return sides[0] && formatSide(sides[0]);
}

export function RoutineItemRow({ item, onOpen, onAdjust }: RoutineItemRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < 360;
  const isStacked = width / fontScale < 300;
  const { name, media, safetyNote } = item.movement;
  const fact = factOf(item);

  const summary = (
    <View className={classes('flex-row items-center', isNarrow ? 'gap-2' : 'gap-3')}>
      <Thumbnail source={media.thumbnail} size={isNarrow ? 44 : 60} />
      <View className="flex-1 gap-1">
        <Text variant={isNarrow ? 'label' : 'strong'}>{name}</Text>
        {fact && <Text variant="fact">{fact}</Text>}
        {safetyNote && (
          <Badge label="Safety note" tone="amber" icon={isNarrow ? undefined : 'warning'} className="self-start" />
        )}
      </View>
    </View>
  );

  return (
    <View role="listitem" className="flex-row flex-wrap items-center justify-end gap-1.5 border-b border-line py-2.5">
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        {onOpen ? (
          <Pressable role="button" onPress={onOpen} className="active:opacity-70">
            {summary}
          </Pressable>
        ) : (
          summary
        )}
      </View>
      {onAdjust ? <TimeStepper item={item} onAdjust={onAdjust} /> : <Seconds value={item.seconds} />}
    </View>
  );
}
