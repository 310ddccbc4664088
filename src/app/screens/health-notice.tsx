import { Screen } from '@/components/ui/screen';

export function HealthNoticeScreen() {
  return <Screen title="HealthNotice" />;
}
