import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';

import { BEHAVIOURS, nextBehaviour, useBehaviour } from './ad-behaviour';

export function PlaceholderBanner() {
  const behaviour = useBehaviour();
  return (
    <Pressable role="button" onPress={nextBehaviour} className="min-h-[50px] items-center justify-center bg-raised">
      <Text variant="fact">Placeholder banner</Text>
      <Text variant="caption" className="text-[12px]">
        The next ad {BEHAVIOURS[behaviour]}. Tap to change.
      </Text>
    </Pressable>
  );
}
