import { Screen } from '@/components/ui/screen';

export function RoutinePreviewScreen() {
  return <Screen title="RoutinePreview" />;
}
