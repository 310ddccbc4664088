import { DateTime } from 'luxon';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useColumns } from '@/components/ui/use-columns';
import type { Routine } from '@/data/schema';
import { content } from '@/db/content';
import { useTable } from '@/db/user-store';
import { useAppNavigation } from '@/lib/routes';

import { describeRun, latestRuns } from '../recent-runs';
import { RoutineRow } from './RoutineRow';

const HINT = 'Tap ♥ on any routine to save it here';

interface Entry {
  routine: Routine;
  note?: string;
}

/** A routine that a content update dropped is left out, but its row stays stored in case it returns. */
function entryFor(routineId: string, note?: string): Entry[] {
  const routine = content.routines.find(routineId);
  return routine ? [{ routine, note }] : [];
}

export function SavedRoutines() {
  const navigation = useAppNavigation();
  // The allowance is replaced at midnight, which turns "today" into "yesterday".
  useTable('dailyAllowance');
  const hearted = useTable('favourites').flatMap(({ routineId }) => entryFor(routineId));
  const recent = latestRuns(useTable('recentRuns')).flatMap((run) =>
    entryFor(run.routineId, describeRun(run, DateTime.now())),
  );

  if (hearted.length + recent.length === 0) {
    const browse = () => navigation.navigate('Tabs', { screen: 'Stretch' });
    return (
      <EmptyState
        icon="heart-outline"
        title={HINT}
        message="Your recent routines will show here too."
        action={{ label: 'Browse routines', onPress: browse }}
      />
    );
  }

  return (
    <>
      <RoutineSection title="Saved" entries={hearted} whenEmpty={HINT} />
      <RoutineSection title="Recent" entries={recent} whenEmpty="Routines you play will show here" />
    </>
  );
}

function RoutineSection({ title, entries, whenEmpty }: { title: string; entries: Entry[]; whenEmpty: string }) {
  const columns = useColumns();
  return (
    <Section title={title} className="gap-1">
      {entries.length === 0 && <Text className="py-2 text-muted">{whenEmpty}</Text>}
      <View role="group" aria-label={title} className="-mx-2 flex-row flex-wrap">
        {entries.map((entry) => (
          <View key={entry.routine.id} className="px-2" style={{ width: `${Math.floor(1000 / columns) / 10}%` }}>
            <RoutineRow {...entry} />
          </View>
        ))}
      </View>
    </Section>
  );
}
