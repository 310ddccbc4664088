import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Routine } from '@/data/schema';
import { useTimeline } from '@/features/routines/hooks/useTimeline';

import { isPlaying } from '../run';
import { createSessionStore } from '../session-store';
import { useRun } from './useRun';

/** Starts a run and keeps it going, with the screen awake, for as long as the app is in front. */
export function useSession(routine: Routine) {
  const timeline = useTimeline(routine);
  const [store] = useState(() => createSessionStore(timeline));
  const { playing, away } = useRun(store, (run) => ({ playing: isPlaying(run), away: run.pause === 'away' }));

  // A browser drops the lock of a hidden page; the change of tag asks for a new one.
  useKeepAwake(away ? 'player-away' : 'player', { suppressDeactivateWarnings: true });

  useLayoutEffect(() => store.send({ type: 'retime', timeline }), [store, timeline]);

  useEffect(() => {
    if (playing) return store.startTicks();
  }, [store, playing]);

  useEffect(() => {
    const pause = () => store.send({ type: 'pause', reason: 'away' });
    // An ad can give its reward, and so start the run, while the app is still in the background.
    if (AppState.currentState === 'background') pause();
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && pause());
    return () => subscription.remove();
  }, [store]);

  return store;
}
