import { Screen } from '@/components/ui/screen';
import { HealthNotice } from '@/features/notice/components/HealthNotice';
import type { ScreenProps } from '@/lib/routes';

export function HealthNoticeScreen({ navigation }: ScreenProps<'HealthNotice'>) {
  return (
    <Screen title="Health notice" onBack={navigation.goBack} scroll>
      <HealthNotice title="Before you start" />
    </Screen>
  );
}
