import { View } from 'react-native';

import type { Colour } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function IconNote({ icon, colour = 'muted', children }: { icon: IconName; colour?: Colour; children: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} colour={colour} />
      <Text className="flex-1 text-[15px] leading-[22px]">{children}</Text>
    </View>
  );
}
