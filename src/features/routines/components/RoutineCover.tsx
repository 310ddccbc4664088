import { Image, type ImageStyle } from 'expo-image';

import { coverFor } from '@/db/media';
import { colours } from '@/lib/theme';

export function RoutineCover({ routineId, style }: { routineId: string; style: ImageStyle }) {
  return (
    <Image
      source={coverFor(routineId)}
      recyclingKey={routineId}
      accessibilityLabel=""
      contentFit="contain"
      // A close-up cover crops the figure at its bottom edge, which must meet the edge of the stage.
      contentPosition="bottom"
      style={[{ backgroundColor: colours.stage }, style]}
    />
  );
}
