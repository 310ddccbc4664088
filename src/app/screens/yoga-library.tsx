import { Library } from '@/features/library/components/Library';
import { PoseList } from '@/features/library/components/PoseList';
import { RoutineList } from '@/features/library/components/RoutineList';

const SEGMENTS = {
  Flows: <RoutineList kind="yogaFlow" />,
  Poses: <PoseList />,
  Breathing: <RoutineList kind="breathing" />,
};

export function YogaLibraryScreen() {
  return <Library title="Yoga" segments={SEGMENTS} />;
}
