import { Screen } from '@/components/ui/screen';

export function StretchDetailScreen() {
  return <Screen title="StretchDetail" />;
}
