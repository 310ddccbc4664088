import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';

/** A few headline figures, side by side between hairlines. */
export function FigureRow({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-3 border-y border-line py-3.5">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={classes('grow items-center gap-1 px-2', index > 0 && 'border-l border-line')}
        >
          <Text variant="numeral" className="text-[26px] leading-[32px] tracking-[-1px]">
            {value}
          </Text>
          <Text variant="fact">{label}</Text>
        </View>
      ))}
    </View>
  );
}
