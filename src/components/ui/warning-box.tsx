import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export function WarningBox({ title = 'Safety note', children }: { title?: string; children: string }) {
  return (
    <View role="note" accessible className="gap-1.5 rounded-card border border-amber/30 bg-amber/10 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={18} colour="amber" />
        <Text variant="label" className="flex-1 text-amber">
          {title}
        </Text>
      </View>
      <Text className="text-[15px] leading-[22px] text-ink">{children}</Text>
    </View>
  );
}
