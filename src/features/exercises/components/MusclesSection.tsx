import { Section } from '@/components/ui/section';
import { MusclesWorked } from '@/features/body/components/MusclesWorked';
import { useAppNavigation } from '@/lib/routes';

export function MusclesSection(muscles: { primaryIds: readonly string[]; secondaryIds: readonly string[] }) {
  const navigation = useAppNavigation();
  // A resting pose works none.
  if (muscles.primaryIds.length + muscles.secondaryIds.length === 0) return null;
  return (
    <Section title="Muscles worked">
      <MusclesWorked {...muscles} onSelect={(muscleId) => navigation.navigate('ExerciseList', { muscleId })} />
    </Section>
  );
}
