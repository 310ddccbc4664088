import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Run } from '../run';
import type { SessionStore } from '../session-store';

export const TICK_MS = 100;

/** Part of the run. The component renders only when that part changes. */
export function useRun<Part>(store: SessionStore, select: (run: Run) => Part): Part {
  return useStore(
    store,
    useShallow((session) => select(session.run)),
  );
}

/** A number from the run, gliding from tick to tick with no render. `measure` must not change between renders. */
export function useRunMotion(store: SessionStore, measure: (run: Run) => number) {
  const value = useSharedValue(measure(store.getState().run));
  useEffect(
    () =>
      store.subscribe(({ run }, before) => {
        if (run !== before.run) value.set(withTiming(measure(run), { duration: TICK_MS, easing: Easing.linear }));
      }),
    [store, measure, value],
  );
  return value;
}
