import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Muscle } from '@/data/schema';
import { content } from '@/db/content';
import { classes } from '@/lib/classes';

const NARROWEST = 124;
const WIDEST = 220;

function MuscleRow({ muscle, chosen, onPress }: { muscle: Muscle; chosen: boolean; onPress: () => void }) {
  const isPart = muscle.parentId !== null;
  return (
    <Pressable
      role="button"
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      className={classes('min-h-11 flex-row pl-3 pr-1 active:bg-raised', chosen && 'bg-primaryMuscle/15')}
    >
      {chosen && <View className="absolute inset-y-0 left-0 w-[3px] bg-primaryMuscle" />}
      {isPart && <View className="ml-0.5 mr-2 w-px bg-outline" />}
      <Text
        variant="label"
        maxFontSizeMultiplier={1.6}
        className={classes(
          'flex-1 self-center py-1',
          isPart && 'font-sans text-[13px]',
          isPart && !chosen && 'text-soft',
        )}
      >
        {muscle.name}
      </Text>
    </Pressable>
  );
}

/** Every muscle by name, in a column that leaves the figure as much room as it can. */
export function MuscleList({ muscleId, onChoose }: { muscleId?: string; onChoose: (muscleId: string) => void }) {
  const window = useWindowDimensions();
  const width = Math.min(Math.max(NARROWEST * window.fontScale, window.width * 0.28), window.width * 0.48, WIDEST);
  return (
    <View className="mb-2 overflow-hidden rounded-l-card border border-r-0 border-line bg-surface" style={{ width }}>
      <ScrollView role="group" aria-label="Muscles">
        {content.muscles.all.map((muscle) => (
          <MuscleRow
            key={muscle.id}
            muscle={muscle}
            chosen={muscle.id === muscleId}
            onPress={() => onChoose(muscle.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
