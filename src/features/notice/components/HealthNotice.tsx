import { Card } from '@/components/ui/card';
import { IconNote } from '@/components/ui/icon-note';
import { Heading } from '@/components/ui/text';

export function HealthNotice({ title = 'Health notice' }: { title?: string }) {
  return (
    <Card>
      <Heading>{title}</Heading>
      <IconNote icon="information-circle-outline" colour="amber">
        Sinew gives general fitness information, not medical advice.
      </IconNote>
      <IconNote icon="medkit-outline" colour="amber">
        See a doctor first, especially if you are pregnant, injured or have a health condition.
      </IconNote>
      <IconNote icon="hand-left-outline" colour="amber">
        Stop if you feel pain, dizziness or shortness of breath.
      </IconNote>
    </Card>
  );
}
