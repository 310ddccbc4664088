import { useWindowDimensions, View } from 'react-native';

import { Heading, Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import type { Routine } from '@/data/schema';
import { content } from '@/db/content';
import { LitBody } from '@/features/body/components/LitBody';
import { formatClock } from '@/features/routines/duration';
import { useTimeline } from '@/features/routines/hooks/useTimeline';
import { muscleWeights } from '@/features/routines/muscle-weights';
import { classes } from '@/lib/classes';
import type { RootRoutes } from '@/lib/routes';

import { usePlayerSizes } from '../hooks/usePlayerSizes';
import { Celebration } from './Celebration';
import { FigureRow } from './FigureRow';

const NAMED_MUSCLES = 3;

export function RunSummary({ routine, result }: { routine: Routine; result: RootRoutes['Done'] }) {
  const { height } = useWindowDimensions();
  const { isCompact } = usePlayerSizes();
  const timeline = useTimeline(routine);
  const weights = muscleWeights(timeline, result.workedMs);
  const mostWorked = Object.keys(weights).slice(0, NAMED_MUSCLES);
  const pictureSize = Math.round(height * (isCompact ? 0.24 : 0.3));

  return (
    <View className={classes('grow justify-center', isCompact ? 'gap-3' : 'gap-6')}>
      <View className="items-center gap-1 pt-2">
        {result.finishedItems > 0 && <Celebration />}
        <Heading level={1} variant="display" className="text-center">
          Done
        </Heading>
        <Text className="text-center">{routine.title}</Text>
      </View>
      <FigureRow
        figures={[
          { label: 'Total time', value: formatClock(result.activeSec) },
          { label: 'Finished', value: `${result.finishedItems}/${timeline.items.length}` },
        ]}
      />
      <View className="items-center gap-2">
        {mostWorked.length > 0 ? (
          <>
            <LitBody height={pictureSize} weights={weights} />
            <Text variant="fact" className="text-center">
              {mostWorked.map((id) => content.muscles.get(id).name).join(' · ')}
            </Text>
          </>
        ) : (
          <Thumbnail source={timeline.items[0].movement.media.thumbnail} size={pictureSize} />
        )}
      </View>
    </View>
  );
}
