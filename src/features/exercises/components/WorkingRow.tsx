import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { mediaFor } from '@/db/media';
import { capitalise } from '@/lib/words';

import type { Role } from '../for-muscle';

export interface WorkingItem {
  id: string;
  name: string;
  videoAsset: string;
  role: Role;
  /** Its equipment, position or level. */
  fact: string;
}

interface WorkingRowProps extends WorkingItem {
  onOpen: (id: string) => void;
}

/** An exercise, stretch or pose, with the part that the chosen muscle plays in it. */
export const WorkingRow = memo(function WorkingRow({ id, name, videoAsset, role, fact, onOpen }: WorkingRowProps) {
  return (
    <ListRow
      title={name}
      aria-label={`${name}, ${capitalise(fact)}, ${capitalise(role)}`}
      thumbnail={mediaFor(videoAsset).thumbnail}
      onPress={() => onOpen(id)}
      className="grow"
    >
      <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
        <Badge label={capitalise(role)} tone={`${role}Muscle`} className="py-0.5" />
        <Text variant="fact">{capitalise(fact)}</Text>
      </View>
    </ListRow>
  );
});
