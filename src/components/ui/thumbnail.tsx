import { Image } from 'expo-image';

import type { BundledFile } from '@/data/media-types';
import { colours, RADIUS } from '@/lib/theme';

export function Thumbnail({ source, size = 64 }: { source: BundledFile; size?: number }) {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: RADIUS, backgroundColor: colours.stage }}
    />
  );
}
