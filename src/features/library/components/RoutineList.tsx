import { ColumnList } from '@/components/ui/column-list';
import type { Routine } from '@/data/schema';
import { content } from '@/db/content';

import { RoutineCard } from './RoutineCard';

export function RoutineList({ kind }: { kind: Routine['kind'] }) {
  return (
    <ColumnList
      data={content.routines.all.filter((routine) => routine.kind === kind)}
      renderItem={(routine) => <RoutineCard routine={routine} />}
    />
  );
}
