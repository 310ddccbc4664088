import { memo, useCallback, useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { Muscle } from '@/data/schema';
import { content } from '@/db/content';
import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

const NARROWEST = 124;
const WIDEST = 200;
const ROOM_ABOVE = 180;

interface MuscleRowProps {
  muscle: Muscle;
  chosen: boolean;
  onChoose: (muscleId: string) => void;
}

const MuscleRow = memo(function MuscleRow({ muscle, chosen, onChoose }: MuscleRowProps) {
  const isPart = muscle.parentId !== null;
  return (
    <Pressable
      role="button"
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() => onChoose(muscle.id)}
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
});

/** Shows that the list goes on below its edge. */
function Fade() {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 bottom-0 h-14">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colours.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={colours.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

interface MuscleListProps {
  muscleId?: string;
  onChoose: (muscleId: string) => void;
}

/** Every muscle by name, in a column that leaves the figure as much room as it can. */
export const MuscleList = memo(function MuscleList({ muscleId, onChoose }: MuscleListProps) {
  const window = useWindowDimensions();
  const width = Math.min(Math.max(NARROWEST * window.fontScale, window.width * 0.28), window.width * 0.48, WIDEST);
  const animated = !useReducedMotion();
  const list = useRef<ScrollView>(null);
  const listHeight = useRef(0);
  const pressedId = useRef<string>(undefined);
  const chooseMuscle = useCallback(
    (id: string) => {
      pressedId.current = id;
      onChoose(id);
    },
    [onChoose],
  );

  // A muscle tapped on the body is brought into view here, so that its name is seen.
  useEffect(() => {
    if (muscleId === pressedId.current) return;
    pressedId.current = undefined;
    const share = content.muscles.all.findIndex(({ id }) => id === muscleId) / content.muscles.all.length;
    list.current?.scrollTo({ y: Math.max(0, share * listHeight.current - ROOM_ABOVE), animated });
  }, [muscleId, animated]);

  return (
    <View className="mb-2 overflow-hidden rounded-l-card border border-r-0 border-line bg-surface" style={{ width }}>
      <ScrollView
        ref={list}
        role="group"
        aria-label="Muscles"
        contentContainerClassName="pb-9"
        onContentSizeChange={(_width, height) => {
          listHeight.current = height;
        }}
      >
        {content.muscles.all.map((muscle) => (
          <MuscleRow key={muscle.id} muscle={muscle} chosen={muscle.id === muscleId} onChoose={chooseMuscle} />
        ))}
      </ScrollView>
      <Fade />
    </View>
  );
});
