import { Screen } from '@/components/ui/screen';

export function AboutDataScreen() {
  return <Screen title="AboutData" />;
}
