import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Run } from '../run';
import { TICK_MS } from '../session';
import type { SessionStore } from '../session-store';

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
