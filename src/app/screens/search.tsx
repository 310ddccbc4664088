import { Screen } from '@/components/ui/screen';

export function SearchScreen() {
  return <Screen title="Search" />;
}
