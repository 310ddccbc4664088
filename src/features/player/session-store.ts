import { createStore } from 'zustand';

import type { Timeline } from '@/features/routines/timeline';

import { reduceSession, startSession, type Session, type SessionEvent } from './session';

/** Holds a session outside React, so that a tick redraws only what it changes. */
export function createSessionStore(timeline: Timeline) {
  const store = createStore<Session>(() => startSession(timeline, performance.now()));
  const send = (event: SessionEvent) => store.setState((session) => reduceSession(session, event, performance.now()));
  return { ...store, send };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
