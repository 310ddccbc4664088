import { Screen } from '@/components/ui/screen';

export function ExerciseDetailScreen() {
  return <Screen title="ExerciseDetail" />;
}
