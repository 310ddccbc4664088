import { Image } from 'expo-image';
import { memo } from 'react';

import type { BundledFile } from '@/data/media-types';
import { colours, RADIUS } from '@/lib/theme';

export const Thumbnail = memo(function Thumbnail({ source, size = 64 }: { source: BundledFile; size?: number }) {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: RADIUS, backgroundColor: colours.stage }}
    />
  );
});
