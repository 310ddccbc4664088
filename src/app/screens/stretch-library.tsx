import { Library } from '@/features/library/components/Library';
import { RoutineList } from '@/features/library/components/RoutineList';
import { StretchList } from '@/features/library/components/StretchList';

const SEGMENTS = { Routines: <RoutineList kind="stretch" />, 'All stretches': <StretchList /> };

export function StretchLibraryScreen() {
  return <Library title="Stretch" segments={SEGMENTS} />;
}
