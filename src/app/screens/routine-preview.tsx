import { Screen } from '@/components/ui/screen';
import { content } from '@/db/content';
import { StartButton } from '@/features/allowance/components/StartButton';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { describeContents } from '@/features/library/routine-facts';
import { RoutineMuscles } from '@/features/routines/components/RoutineMuscles';
import { RoutineOverview } from '@/features/routines/components/RoutineOverview';
import { RoutinePlan } from '@/features/routines/components/RoutinePlan';
import { useTimeline } from '@/features/routines/hooks/useTimeline';
import type { ScreenProps } from '@/lib/routes';

export function RoutinePreviewScreen({ navigation, route }: ScreenProps<'RoutinePreview'>) {
  const routine = content.routines.get(route.params.routineId);
  const timeline = useTimeline(routine);
  return (
    <Screen
      scroll
      scrolledTitle={routine.title}
      onBack={navigation.goBack}
      actions={<FavouriteButton routine={routine} />}
      footer={
        <StartButton routine={routine} onStart={() => navigation.navigate('Player', { routineId: routine.id })} />
      }
    >
      <RoutineOverview routine={routine} timeline={timeline} contents={describeContents(routine)} />
      <RoutinePlan routine={routine} timeline={timeline} />
      <RoutineMuscles timeline={timeline} onSelect={(muscleId) => navigation.push('ExerciseList', { muscleId })} />
    </Screen>
  );
}
