import { Pressable, View } from 'react-native';

import { classes } from '@/lib/classes';
import { colours, type Colour } from '@/lib/theme';

import type { ControlProps } from './button';
import { Icon } from './icon';
import { pressOnSpace } from './press-on-space';
import { Text } from './text';

interface ChipProps extends ControlProps {
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  selected?: boolean;
  dot?: Colour;
}

export function Chip({ label, selected, dot, className, ...props }: ChipProps) {
  return (
    <Pressable
      aria-label={label}
      aria-checked={selected}
      {...(selected === undefined ? { role: 'button' } : { role: 'checkbox', ...pressOnSpace(props.onPress) })}
      className={classes('min-h-11 max-w-full justify-center active:opacity-70', className)}
      {...props}
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-lime bg-lime' : 'border-line bg-raised',
        )}
      >
        {selected && <Icon name="checkmark" size={16} colour="onLime" />}
        {dot && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colours[dot] }} />}
        <Text variant="label" className={classes('shrink', selected && 'text-onLime')}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
