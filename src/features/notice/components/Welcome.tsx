import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { Heading, Text } from '@/components/ui/text';

export function Welcome() {
  const logoSize = useWindowDimensions().height < 700 ? 64 : 132;
  return (
    <View className="max-h-[360px] grow items-center justify-center gap-1 pb-4">
      <Image
        source={require('@/assets/images/logo.png')}
        accessibilityLabel=""
        style={{ width: logoSize, height: logoSize, marginBottom: logoSize / 12 }}
      />
      <Heading level={1} variant="display">
        Sinew
      </Heading>
      <Text className="text-center text-muted">Know every muscle. Move it well.</Text>
    </View>
  );
}
