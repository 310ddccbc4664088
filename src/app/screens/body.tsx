import { Screen } from '@/components/ui/screen';

export function BodyScreen() {
  return <Screen title="Body" />;
}
