import { Section } from '@/components/ui/section';
import { content } from '@/db/content';
import { Pointer } from '@/features/exercises/components/Pointer';
import { PositionPage } from '@/features/exercises/components/PositionPage';
import type { ScreenProps } from '@/lib/routes';

export function StretchDetailScreen({ route }: ScreenProps<'StretchDetail'>) {
  const stretch = content.stretches.get(route.params.stretchId);
  return (
    <PositionPage movement={stretch} title={stretch.name} fact={{ icon: 'body', label: stretch.position }}>
      <Section title="Tips">
        {stretch.tips.map((tip) => (
          <Pointer key={tip} icon="bulb-outline">
            {tip}
          </Pointer>
        ))}
      </Section>
    </PositionPage>
  );
}
