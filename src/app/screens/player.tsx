import { Screen } from '@/components/ui/screen';

export function PlayerScreen() {
  return <Screen title="Player" />;
}
