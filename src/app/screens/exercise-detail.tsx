import { content } from '@/db/content';
import { ExercisePage } from '@/features/exercises/components/ExercisePage';
import type { ScreenProps } from '@/lib/routes';

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>) {
  return <ExercisePage exercise={content.exercises.get(route.params.exerciseId)} />;
}
