import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { BundledFile } from '@/data/media-types';
import { classes } from '@/lib/classes';

import type { ControlProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Thumbnail } from './thumbnail';

interface ListRowProps extends Omit<ControlProps, 'label'> {
  title: string;
  thumbnail?: BundledFile;
  /** A picture that is not a file, in the thumbnail's place. */
  leading?: ReactNode;
  icon?: IconName;
  subtitle?: string;
  /** One line in small capitals. */
  facts?: string;
  /** Replaces the chevron. The row is one button, so this must not be a control. */
  trailing?: ReactNode;
  /** Goes under the text. */
  children?: ReactNode;
}

export function ListRow({
  title,
  thumbnail,
  leading,
  icon,
  subtitle,
  facts,
  trailing = <Icon name="chevron-forward" size={18} colour="muted" />,
  children,
  className,
  ...props
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      className={classes(
        'min-h-14 flex-row items-center gap-3 border-b border-line py-2.5 active:opacity-70',
        className,
      )}
      {...props}
    >
      {thumbnail !== undefined && <Thumbnail source={thumbnail} />}
      {leading}
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-raised">
          <Icon name={icon} colour="soft" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {facts ? <Text variant="fact">{facts}</Text> : null}
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}
