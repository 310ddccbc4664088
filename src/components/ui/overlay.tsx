import { PortalHost } from '@rn-primitives/portal';
import { useEffect, type ReactNode } from 'react';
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
