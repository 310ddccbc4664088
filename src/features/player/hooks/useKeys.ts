import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { questionOf } from '../run';
import type { SessionStore } from '../session-store';

/** In a browser, runs the action for each key, named in lower case, unless a question is on screen. */
export function useKeys(store: SessionStore, actions: Partial<Record<string, () => void>>) {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (questionOf(store.getState().run)) return;
    const action = actions[event.key.toLowerCase()];
    const pressesButton = event.key === ' ' && event.target instanceof HTMLButtonElement;
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (!action || pressesButton || isShortcut || event.repeat || event.defaultPrevented) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, []);
}
