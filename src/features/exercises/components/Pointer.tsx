import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A piece of advice beside an icon, lined up with the numbered steps. */
export function Pointer({ icon, title, children }: { icon: IconName; title?: string; children: string }) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="h-6 w-6 items-center justify-center">
        <Icon name={icon} size={20} colour="muted" />
      </View>
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="strong" className="leading-[24px]">
            {title}
          </Text>
        )}
        <Text>{children}</Text>
      </View>
    </View>
  );
}
