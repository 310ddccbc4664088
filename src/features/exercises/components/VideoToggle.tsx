import { Pressable } from 'react-native';

import { pressOnSpace } from '@/components/ui/press-on-space';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';

interface VideoToggleProps {
  text: string;
  /** For screen readers, where the text would not do. */
  label?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function VideoToggle({ text, label = text, on, onChange }: VideoToggleProps) {
  const flip = () => onChange(!on);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={flip}
      {...pressOnSpace(flip)}
      className={classes(
        'min-h-11 justify-center rounded-full border px-3 active:opacity-70',
        on ? 'border-ink bg-ink' : 'border-line bg-surface',
      )}
    >
      <Text variant="label" className={on ? 'text-ground' : 'text-ink'}>
        {text}
      </Text>
    </Pressable>
  );
}
