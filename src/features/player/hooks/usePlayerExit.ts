import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '@/lib/routes';

import { finishedItemCount } from '../run';
import type { SessionStore } from '../session-store';
import { useRun } from './useRun';

/** The two ways out of Player: on to Done, or back, which a swipe or the back button asks about first. */
export function usePlayerExit(store: SessionStore, routineId: string) {
  const navigation = useAppNavigation();
  const done = useRun(store, (run) => run.done);
  const [leaving, setLeaving] = useState(false);
  const askToLeave = () => store.send({ type: 'pause', reason: 'leaving' });

  usePreventRemove(!done && !leaving, askToLeave);

  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  useEffect(() => {
    if (!done) return;
    const { run } = store.getState();
    navigation.replace('Done', {
      routineId,
      activeSec: Math.round(run.activeMs / 1000),
      finishedItems: finishedItemCount(run),
      workedMs: run.workedMs,
    });
  }, [done, navigation, routineId, store]);

  return { askToLeave, leave: () => setLeaving(true) };
}
