import type { Routine } from '@/data/schema';
import { useRoutineAccess } from '@/features/allowance/hooks/useRoutineAccess';
import { formatClock } from '@/features/routines/duration';
import { useRoutineTotalSec } from '@/features/routines/hooks/useTimeline';
import { useAppNavigation } from '@/lib/routes';
import { counted } from '@/lib/words';

import { describeContents } from '../routine-facts';

/** What a routine's card and its row both show. */
export function useRoutineSummary(routine: Routine) {
  const navigation = useAppNavigation();
  const access = useRoutineAccess(routine.id);
  const totalSec = useRoutineTotalSec(routine);
  const contents = describeContents(routine);
  const spoken = [routine.title, counted(Math.round(totalSec / 60), 'minute'), contents, routine.level];
  return {
    access,
    contents,
    total: formatClock(totalSec),
    label: (access === 'free' ? spoken : [...spoken, access]).join(', '),
    open: () => navigation.navigate('RoutinePreview', { routineId: routine.id }),
  };
}
