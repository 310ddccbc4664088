import { Screen } from '@/components/ui/screen';

export function DoneScreen() {
  return <Screen title="Done" />;
}
