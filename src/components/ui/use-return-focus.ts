import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** In a browser, gives the focus back to whatever had it when the dialog opened. */
export function useReturnFocus(open: boolean) {
  const opener = useRef<HTMLElement | null>(null);
  useLayoutEffect(() => {
    if (open && Platform.OS === 'web') opener.current = document.activeElement as HTMLElement | null;
  }, [open]);
  return () => opener.current?.focus();
}
