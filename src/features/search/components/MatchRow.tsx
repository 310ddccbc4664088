import { memo } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { content } from '@/db/content';
import { coverFor, mediaFor } from '@/db/media';
import { MuscleThumbnail } from '@/features/body/components/MuscleThumbnail';
import { useAppNavigation } from '@/lib/routes';

import type { Match } from '../search';

function thumbnailOf({ kind, refId }: Match) {
  if (kind === 'muscle') return undefined;
  if (kind === 'routine') return coverFor(refId);
  const table = { exercise: content.exercises, stretch: content.stretches, pose: content.poses }[kind];
  return mediaFor(table.get(refId).videoAsset).thumbnail;
}

export const MatchRow = memo(function MatchRow({ match }: { match: Match }) {
  const { navigate } = useAppNavigation();
  const { kind, refId, name, matchedName, facts } = match;
  const open = {
    muscle: () => navigate('ExerciseList', { muscleId: refId }),
    exercise: () => navigate('ExerciseDetail', { exerciseId: refId }),
    stretch: () => navigate('StretchDetail', { stretchId: refId }),
    pose: () => navigate('PoseDetail', { poseId: refId }),
    routine: () => navigate('RoutinePreview', { routineId: refId }),
  }[kind];

  return (
    <ListRow
      title={name}
      subtitle={matchedName === name ? undefined : matchedName}
      facts={facts.join(' · ')}
      aria-label={[...new Set([name, matchedName]), ...facts].join(', ')}
      thumbnail={thumbnailOf(match)}
      leading={kind === 'muscle' && <MuscleThumbnail muscleId={refId} size={64} />}
      onPress={() => {
        Keyboard.dismiss();
        open();
      }}
      className="grow"
    />
  );
});
