import { View } from 'react-native';

import { Text } from './text';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" className="gap-3">
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-raised px-1">
            <Text variant="numeral" className="text-[13px] leading-[18px]">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </View>
  );
}
