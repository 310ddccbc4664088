import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { content } from '@/db/content';

import { LitBody } from './LitBody';

interface MusclesWorkedProps {
  primaryIds: readonly string[];
  secondaryIds: readonly string[];
  /** Lights the body by how much each muscle works, from 0 to 1. */
  weights?: Readonly<Record<string, number>>;
  onSelect: (muscleId: string) => void;
}

/** The lit body beside a chip for each of its muscles. */
export function MusclesWorked({ primaryIds, secondaryIds, weights, onSelect }: MusclesWorkedProps) {
  const groups = [
    { title: 'Primary', dot: 'primaryMuscle', muscleIds: primaryIds },
    { title: 'Secondary', dot: 'secondaryMuscle', muscleIds: secondaryIds },
  ] as const;
  return (
    <Card className="flex-row flex-wrap items-center justify-center p-3">
      <LitBody height={190} primaryIds={primaryIds} secondaryIds={secondaryIds} weights={weights} />
      <View className="grow basis-[148px] gap-2">
        {groups
          .filter(({ muscleIds }) => muscleIds.length > 0)
          .map(({ title, dot, muscleIds }) => (
            <View key={title} role="group" aria-label={`${title} muscles`}>
              <Text variant="fact">{title}</Text>
              <View className="flex-row flex-wrap gap-x-2">
                {muscleIds.map((id) => (
                  <Chip key={id} label={content.muscles.get(id).name} dot={dot} onPress={() => onSelect(id)} />
                ))}
              </View>
            </View>
          ))}
      </View>
    </Card>
  );
}
