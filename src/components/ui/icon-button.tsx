import { Pressable } from 'react-native';

import { classes } from '@/lib/classes';
import type { Colour } from '@/lib/theme';

import { BUTTON_LOOKS, type ButtonVariant, type ControlProps } from './button';
import { Icon, type IconName } from './icon';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  variant?: ButtonVariant;
  iconSize?: number;
  colour?: Colour;
}

/** A round 44-point button. Its label is for screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  iconSize = 22,
  colour,
  className,
  ...props
}: IconButtonProps) {
  const { fill, ink } = BUTTON_LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
        fill,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={iconSize} colour={colour ?? ink} />
    </Pressable>
  );
}
