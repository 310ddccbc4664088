import { useEffect, useEffectEvent, useState } from 'react';

import { usePref } from '@/db/user-store';
import { useServices } from '@/services/context';

import { cueBetween } from '../cues';
import type { Run } from '../run';
import type { SessionStore } from '../session-store';

/** A cue is an aid, so the run neither waits for it nor stops when it fails. */
async function attempt(output: () => Promise<void>) {
  try {
    await output();
  } catch {}
}

/** Sounds the run's cues. Muting lasts for this run; the choice in Settings stays as it is. */
export function useCues(store: SessionStore) {
  const { chimes, haptics, speech } = useServices();
  const sound = usePref('sound');
  const [muted, setMuted] = useState(sound === 'silent');

  const cue = useEffectEvent((before: Run | undefined, run: Run) => {
    if (run.pause && !before?.pause) return void attempt(speech.stop);
    const { chime, words, tap } = cueBetween(before, run) ?? {};
    if (tap) void attempt(haptics.tap);
    if (muted) return;
    if (chime) void attempt(() => chimes.play(chime));
    if (words && sound !== 'chimes') void attempt(() => speech.say(words));
  });

  useEffect(() => {
    cue(undefined, store.getState().run);
    const unsubscribe = store.subscribe((session, before) => cue(before.run, session.run));
    return () => {
      unsubscribe();
      // The closing words carry on over Done.
      if (!store.getState().run.done) void attempt(speech.stop);
    };
  }, [store, speech]);

  function toggleMuted() {
    if (!muted) void attempt(speech.stop);
    setMuted(!muted);
  }

  return { muted, toggleMuted };
}
