import { useCallback } from 'react';

import { Screen } from '@/components/ui/screen';
import { content } from '@/db/content';
import { MuscleThumbnail } from '@/features/body/components/MuscleThumbnail';
import { familyOf } from '@/features/body/muscles';
import { MuscleMovements } from '@/features/exercises/components/MuscleMovements';
import type { ScreenProps } from '@/lib/routes';

export function ExerciseListScreen({ navigation, route }: ScreenProps<'ExerciseList'>) {
  const { id, name } = content.muscles.get(route.params.muscleId);
  const undivided = familyOf(id).length === 0;
  const changeMuscle = useCallback((muscleId: string) => navigation.setParams({ muscleId }), [navigation]);
  return (
    <Screen title={name} onBack={navigation.goBack} actions={undivided && <MuscleThumbnail muscleId={id} size={48} />}>
      <MuscleMovements muscleId={id} onMuscleChange={changeMuscle} />
    </Screen>
  );
}
