import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { WarningBox } from '@/components/ui/warning-box';
import { PROPS, type Routine } from '@/data/schema';
import { RADIUS } from '@/lib/theme';
import { capitalise } from '@/lib/words';

import { formatClock } from '../duration';
import type { Timeline } from '../timeline';
import { RoutineCover } from './RoutineCover';

interface RoutineOverviewProps {
  routine: Routine;
  timeline: Timeline;
  /** As on its card, such as "8 stretches". */
  contents: string;
}

/** What to know before starting: what the routine is for, how long it takes and what it needs. */
export function RoutineOverview({ routine, timeline, contents }: RoutineOverviewProps) {
  const { height } = useWindowDimensions();
  const { items, totalMs, continuous } = timeline;
  const props = PROPS.filter((prop) => items.some(({ movement }) => movement.props.includes(prop)));

  return (
    <View className="gap-3">
      <RoutineCover routineId={routine.id} style={{ width: '100%', height: height * 0.26, borderRadius: RADIUS }} />
      <Heading level={1} className="mt-1">
        {routine.title}
      </Heading>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge icon="time-outline" label={formatClock(totalMs / 1000)} />
        <Badge label={contents} />
        <Badge label={capitalise(routine.level)} />
        {continuous && <Badge icon="infinite" label="One continuous flow" />}
      </View>
      <Text>{routine.purpose}</Text>
      <View className="flex-row items-center gap-2">
        <Icon name="cube-outline" size={16} colour="muted" />
        <Text variant="caption" className="flex-1">
          {props.length > 0 ? `You need: ${props.join(', ')}` : 'No equipment needed'}
        </Text>
      </View>
      {routine.safetyNote && <WarningBox>{routine.safetyNote}</WarningBox>}
    </View>
  );
}
