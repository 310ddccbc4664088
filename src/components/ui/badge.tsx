import { memo } from 'react';
import { View } from 'react-native';

import { classes } from '@/lib/classes';
import { colours } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const FILLS = {
  soft: 'bg-raised',
  lime: 'bg-lime/10',
  amber: 'bg-amber/10',
  primaryMuscle: 'bg-primaryMuscle/10',
  secondaryMuscle: 'bg-secondaryMuscle/10',
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof FILLS;
  icon?: IconName;
  className?: string;
}

export const Badge = memo(function Badge({ label, tone = 'soft', icon, className }: BadgeProps) {
  return (
    <View className={classes('flex-row items-center gap-1 rounded-full px-2 py-1', FILLS[tone], className)}>
      {icon && <Icon name={icon} size={12} colour={tone} />}
      <Text variant="fact" className="shrink tracking-[0.5px]" style={{ color: colours[tone] }}>
        {label}
      </Text>
    </View>
  );
});
