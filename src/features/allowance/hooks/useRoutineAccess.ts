import { useTable } from '@/db/user-store';

import { accessTo, type RoutineAccess } from '../allowance';

export function useRoutineAccess(routineId: string): RoutineAccess {
  const allowance = useTable('dailyAllowance');
  return allowance ? accessTo(routineId, allowance) : 'free';
}
