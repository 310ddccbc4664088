import { Screen } from '@/components/ui/screen';

export function StretchLibraryScreen() {
  return <Screen title="StretchLibrary" />;
}
