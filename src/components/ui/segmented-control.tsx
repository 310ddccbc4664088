import { Pressable, View } from 'react-native';

import { classes } from '@/lib/classes';

import { pressOnSpace } from './press-on-space';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row flex-wrap rounded-card border border-line bg-surface', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const choose = () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={choose}
            {...pressOnSpace(choose)}
            className="min-h-11 grow p-[3px] active:opacity-70"
          >
            <View className={classes('grow justify-center rounded-[10px] px-2 py-1', chosen && 'bg-ink')}>
              <Text variant="label" className={classes('text-center', chosen ? 'text-ground' : 'text-soft')}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
