import { View } from 'react-native';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[380px] grow items-center justify-center gap-2 self-center px-6 py-8">
      <View className="mb-3 h-16 w-16 items-center justify-center rounded-full bg-raised">
        <Icon name={icon} size={28} colour="soft" />
      </View>
      <Text variant="heading" className="max-w-[240px] text-center">
        {title}
      </Text>
      {message ? <Text className="text-center text-muted">{message}</Text> : null}
      {action && <Button className="mt-4" {...action} />}
    </View>
  );
}
