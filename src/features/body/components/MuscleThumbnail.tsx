import { memo } from 'react';
import { View } from 'react-native';

import { colours } from '@/lib/theme';

import { bestFrameFor } from '../frames';
import { closeUpOf } from '../mask';
import { coveredMuscleIds } from '../muscles';
import { FULL_LIGHT, LitFrame } from './LitFrame';

/** Decoding a mask takes longer than rendering a row, so each muscle's crop is cached. */
const closeUpCache: Record<string, ReturnType<typeof closeUpOf>> = {};

/** A close-up of one muscle, lit on the body. */
export const MuscleThumbnail = memo(function MuscleThumbnail({ muscleId, size }: { muscleId: string; size: number }) {
  const frame = bestFrameFor(muscleId);
  const closeUp = (closeUpCache[muscleId] ??= closeUpOf(frame.mask, coveredMuscleIds(muscleId)));
  return (
    <View className="overflow-hidden rounded-card bg-stage">
      <LitFrame
        frame={frame}
        lights={[{ muscleId, colour: colours.primaryHighlight, opacity: FULL_LIGHT }]}
        height={size}
        crop={{ x: closeUp.x, y: closeUp.y, width: closeUp.size, height: closeUp.size }}
      />
    </View>
  );
});
