import { NumberedSteps } from '@/components/ui/numbered-steps';
import { Section } from '@/components/ui/section';
import type { Exercise } from '@/data/schema';
import { content } from '@/db/content';
import { capitalise } from '@/lib/words';

import type { Role } from '../for-muscle';
import { DetailPage } from './DetailPage';
import { ExerciseVideo } from './ExerciseVideo';
import { MusclesSection } from './MusclesSection';
import { Pointer } from './Pointer';

export function ExercisePage({ exercise }: { exercise: Exercise }) {
  const muscleIds = (role: Role) =>
    content.exerciseMuscles
      .filter((link) => link.exerciseId === exercise.id && link.role === role)
      .map((link) => link.muscleId);

  return (
    <DetailPage
      video={<ExerciseVideo exercise={exercise} />}
      title={exercise.name}
      facts={[
        { icon: exercise.equipment === 'bodyweight' ? 'body' : 'barbell', label: exercise.equipment },
        { icon: 'cellular', label: exercise.level },
      ]}
      offScreenSections={
        <>
          <Section title="Breathing">
            <Pointer icon="swap-vertical">{exercise.breathing}</Pointer>
          </Section>
          <Section title="Common mistakes">
            {exercise.mistakes.map(({ fault, cure }) => (
              <Pointer key={fault} icon="close-circle-outline" title={fault}>
                {cure}
              </Pointer>
            ))}
          </Section>
          <MusclesSection primaryIds={muscleIds('primary')} secondaryIds={muscleIds('secondary')} />
        </>
      }
    >
      {exercise.alsoNeeds.length > 0 && (
        <Section title="You also need">
          <Pointer icon="cube-outline">{capitalise(exercise.alsoNeeds.join(', '))}</Pointer>
        </Section>
      )}
      <Section title="How to do it">
        <NumberedSteps steps={exercise.steps} />
      </Section>
    </DetailPage>
  );
}
