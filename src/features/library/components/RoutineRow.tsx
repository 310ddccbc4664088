import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import type { Routine } from '@/data/schema';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';

import { useRoutineSummary } from '../hooks/useRoutineSummary';
import { getItemThumbnail } from '../item-thumbnail';
import { AccessBadge } from './AccessBadge';

export function RoutineRow({ routine, note }: { routine: Routine; note?: string }) {
  const { access, contents, total, label, open } = useRoutineSummary(routine);
  const coverItem = routine.items.find(({ refId }) => refId === routine.coverRefId) ?? routine.items[0];
  return (
    <View className="grow flex-row items-center gap-2 border-b border-line">
      <ListRow
        title={routine.title}
        thumbnail={getItemThumbnail(coverItem)}
        subtitle={note}
        facts={`${total} · ${contents}`}
        aria-label={note ? `${label}, ${note}` : label}
        trailing={null}
        onPress={open}
        className="flex-1 border-b-0"
      >
        <AccessBadge access={access} className="mt-0.5 self-start" />
      </ListRow>
      <FavouriteButton routine={routine} />
    </View>
  );
}
