import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ColumnList } from '@/components/ui/column-list';
import { ListRow } from '@/components/ui/list-row';
import { LEVELS, type Level } from '@/data/schema';
import { content } from '@/db/content';
import { mediaFor } from '@/db/media';
import { toggleItem } from '@/lib/arrays';
import { useAppNavigation } from '@/lib/routes';
import { capitalise, compareNames } from '@/lib/words';

/** Easiest first, then by name. */
const SORTED_POSES = [...content.poses.all].sort(
  (a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || compareNames(a.englishName, b.englishName),
);

/** An empty `levels` selects every pose. */
const filterPoses = (levels: Level[]) =>
  SORTED_POSES.filter(({ level }) => levels.length === 0 || levels.includes(level));

export function PoseList() {
  const navigation = useAppNavigation();
  const [levels, setLevels] = useState<Level[]>([]);

  return (
    <>
      <View role="group" aria-label="Level">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 pb-1">
          {LEVELS.map((level) => (
            <Chip
              key={level}
              label={capitalise(level)}
              selected={levels.includes(level)}
              onPress={() => setLevels(toggleItem(levels, level))}
            />
          ))}
        </ScrollView>
      </View>
      <ColumnList
        key={levels.join()}
        data={filterPoses(levels)}
        renderItem={(pose) => (
          <ListRow
            title={pose.englishName}
            subtitle={pose.sanskritName}
            thumbnail={mediaFor(pose.videoAsset).thumbnail}
            facts={pose.safetyNote ? `${capitalise(pose.level)} · Safety note` : capitalise(pose.level)}
            onPress={() => navigation.navigate('PoseDetail', { poseId: pose.id })}
            className="grow"
          />
        )}
      />
    </>
  );
}
