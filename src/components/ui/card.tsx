import { View, type ViewProps } from 'react-native';

import { classes } from '@/lib/classes';

export function Card({ className, ...props }: ViewProps) {
  return <View className={classes('gap-3 rounded-card border border-line bg-surface p-4', className)} {...props} />;
}
