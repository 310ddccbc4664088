import Constants from 'expo-constants';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { rateApp } from '@/features/rating/rate-app';
import { PlayerSettings } from '@/features/settings/components/PlayerSettings';
import { PremiumTeaser } from '@/features/settings/components/PremiumTeaser';
import { ResetTimesRow } from '@/features/settings/components/ResetTimesRow';
import type { ScreenProps } from '@/lib/routes';
import { useServices } from '@/services/context';

export function SettingsScreen({ navigation }: ScreenProps<'Home'>) {
  const { review } = useServices();
  return (
    <Screen title="Settings" scroll className="pt-2">
      <PlayerSettings />
      <Section title="General" className="gap-1">
        <View>
          <ResetTimesRow />
          <ListRow icon="medkit-outline" title="Health notice" onPress={() => navigation.navigate('HealthNotice')} />
          <ListRow icon="star-outline" title="Rate Sinew" onPress={() => rateApp(review)} />
          <ListRow
            icon="shield-checkmark-outline"
            title="About data"
            onPress={() => navigation.navigate('AboutData')}
          />
        </View>
      </Section>
      <PremiumTeaser />
      <Text variant="fact" className="text-center">
        Sinew {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
