import { Screen } from '@/components/ui/screen';

export function YogaLibraryScreen() {
  return <Screen title="YogaLibrary" />;
}
