import { PortalHost } from '@rn-primitives/portal';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';

const useOverlayCount = create(() => 0);

export const OVERLAY_CLASSES = 'absolute inset-0 bg-scrim web:fixed';

/** Keeps screen readers out of the app behind an open dialog. Android has no modal role that would do so. */
export function useCoversApp(open: boolean) {
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [open]);
}

/** In a browser, gives the focus back to whatever had it when the dialog opened. */
export function useReturnFocus(open: boolean) {
  const opener = useRef<HTMLElement | null>(null);
  useLayoutEffect(() => {
    if (open && Platform.OS === 'web') opener.current = document.activeElement as HTMLElement | null;
  }, [open]);
  return () => opener.current?.focus();
}

/** Draws dialogs and sheets above its children. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const covered = useOverlayCount((count) => count > 0);
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={covered}>
        {children}
      </View>
      <PortalHost />
    </>
  );
}
