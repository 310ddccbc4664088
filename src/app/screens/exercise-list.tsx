import { Screen } from '@/components/ui/screen';

export function ExerciseListScreen() {
  return <Screen title="ExerciseList" />;
}
