import { createStore } from 'zustand';

import type { Timeline } from '@/features/routines/timeline';

import { getTickDelayMs, reduceSession, startSession, type Session, type SessionEvent } from './session';

/** Holds a session outside React, so that a tick redraws only what it changes. */
export function createSessionStore(timeline: Timeline) {
  const store = createStore<Session>(() => startSession(timeline, performance.now()));
  const send = (event: SessionEvent) => store.setState((session) => reduceSession(session, event, performance.now()));

  /** Sends ticks aligned to the step's elapsed time, so that cues land on the second. Returns a function that stops them. */
  function startTicks() {
    let timer: ReturnType<typeof setTimeout>;
    function sendTick() {
      send({ type: 'tick' });
      timer = setTimeout(sendTick, getTickDelayMs(store.getState(), performance.now()));
    }
    sendTick();
    return () => clearTimeout(timer);
  }

  return { ...store, send, startTicks };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
