import type { ComponentPropsWithRef } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export const BUTTON_LOOKS = {
  primary: { fill: 'bg-lime', ink: 'onLime' },
  secondary: { fill: 'border border-line bg-raised', ink: 'ink' },
  ghost: { fill: '', ink: 'soft' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_LOOKS;
export type ControlProps = Omit<ComponentPropsWithRef<typeof Pressable>, 'children'> & { label: string };

export interface ButtonProps extends ControlProps {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({ label, variant = 'primary', icon, busy = false, onPress, className, ...props }: ButtonProps) {
  const { fill, ink } = BUTTON_LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={classes(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-5 py-2 active:opacity-70',
        fill,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : icon && <Icon name={icon} colour={ink} />}
      <Text variant="strong" className="shrink text-center" style={{ color: colours[ink] }}>
        {label}
      </Text>
    </Pressable>
  );
}
