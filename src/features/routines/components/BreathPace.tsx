import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { BreathPhase } from '@/data/schema';

import { Seconds } from './Seconds';

/** One round of a breathing exercise, phase by phase. */
export function BreathPace({ phases }: { phases: BreathPhase[] }) {
  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {phases.map(({ label, seconds }, index) => (
        <View key={index} role="listitem" accessible className="grow basis-[40%] gap-0.5 rounded-card bg-surface p-3">
          <Seconds value={seconds} className="text-[22px] leading-[28px]" />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
