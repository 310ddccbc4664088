import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/lib/classes';

import { Heading } from './text';

export function Section({ title, className, children }: { title: string; className?: string; children: ReactNode }) {
  return (
    <View className={classes('gap-3', className)}>
      <Heading variant="fact">{title}</Heading>
      {children}
    </View>
  );
}
