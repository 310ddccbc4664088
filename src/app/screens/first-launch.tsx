import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { updatePrefs } from '@/db/user-store';
import { HealthNotice } from '@/features/notice/components/HealthNotice';
import { Welcome } from '@/features/notice/components/Welcome';

export function FirstLaunchScreen() {
  const accept = () => updatePrefs({ healthNoticeAcceptedAt: new Date().toISOString() });
  return (
    <Screen
      scroll
      className="max-w-[480px] justify-center gap-0 py-4"
      footer={<Button label="I understand" onPress={accept} className="w-full max-w-[448px] self-center" />}
    >
      <Welcome />
      <HealthNotice />
    </Screen>
  );
}
