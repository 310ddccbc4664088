import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import type { Routine } from '@/data/schema';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { RoutineCover } from '@/features/routines/components/RoutineCover';

import { useRoutineSummary } from '../hooks/useRoutineSummary';
import { getItemThumbnail } from '../item-thumbnail';
import { distinctItems } from '../routine-facts';
import { AccessBadge } from './AccessBadge';

const GLIMPSE_COUNT = 3;

export function RoutineCard({ routine }: { routine: Routine }) {
  const { access, contents, total, label, open } = useRoutineSummary(routine);
  const glimpse = distinctItems(routine)
    .filter(({ refId }) => refId !== routine.coverRefId)
    .slice(0, GLIMPSE_COUNT);

  return (
    <View className="mb-4 grow">
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={routine.purpose}
        onPress={open}
        className="grow overflow-hidden rounded-card border border-line bg-surface active:opacity-80"
      >
        <View className="flex-row gap-0.5">
          <RoutineCover routineId={routine.id} style={{ flex: 1, height: 172 }} />
          {glimpse.length > 0 && (
            <View className="w-16 gap-0.5">
              {glimpse.map((item, index) => (
                <View key={index} className="grow items-center justify-center bg-stage">
                  <Thumbnail source={getItemThumbnail(item)} size={56} />
                </View>
              ))}
            </View>
          )}
        </View>
        <View className="px-4 pb-4 pt-2">
          <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2.5 gap-y-1 py-2 pr-12">
            <Text variant="heading">{routine.title}</Text>
            <AccessBadge access={access} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="numeral" className="text-[14px]">
              {total}
            </Text>
            <Text variant="fact">{contents}</Text>
            <Text variant="fact">{routine.level}</Text>
          </View>
        </View>
      </Pressable>
      <FavouriteButton routine={routine} className="absolute right-2.5 top-[181px]" />
    </View>
  );
}
