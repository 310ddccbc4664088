import { Screen } from '@/components/ui/screen';

export function PoseDetailScreen() {
  return <Screen title="PoseDetail" />;
}
