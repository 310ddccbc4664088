import { Section } from '@/components/ui/section';
import { MusclesWorked } from '@/features/body/components/MusclesWorked';

import { muscleWeights, plannedWorkMs } from '../muscle-weights';
import type { Timeline } from '../timeline';

const NAMED_MUSCLES = 6;
/** A muscle worked for at least this share of the longest time is a primary one. */
const PRIMARY_SHARE = 0.6;

export function RoutineMuscles({ timeline, onSelect }: { timeline: Timeline; onSelect: (muscleId: string) => void }) {
  const weights = muscleWeights(timeline, plannedWorkMs(timeline));
  const named = Object.keys(weights).slice(0, NAMED_MUSCLES);
  if (named.length === 0) return null;
  return (
    <Section title="Muscles worked">
      <MusclesWorked
        weights={weights}
        primaryIds={named.filter((id) => weights[id] >= PRIMARY_SHARE)}
        secondaryIds={named.filter((id) => weights[id] < PRIMARY_SHARE)}
        onSelect={onSelect}
      />
    </Section>
  );
}
