import { NumberedSteps } from '@/components/ui/numbered-steps';
import { Section } from '@/components/ui/section';
import { content } from '@/db/content';
import { Pointer } from '@/features/exercises/components/Pointer';
import { PositionPage } from '@/features/exercises/components/PositionPage';
import type { ScreenProps } from '@/lib/routes';

export function PoseDetailScreen({ route }: ScreenProps<'PoseDetail'>) {
  const pose = content.poses.get(route.params.poseId);
  return (
    <PositionPage
      movement={pose}
      title={pose.englishName}
      subtitle={pose.sanskritName}
      fact={{ icon: 'cellular', label: pose.level }}
    >
      <Section title="How to come out">
        <NumberedSteps steps={pose.stepsOut} />
      </Section>
      <Section title="Easier option">
        <Pointer icon="leaf-outline">{pose.easierOption}</Pointer>
      </Section>
    </PositionPage>
  );
}
