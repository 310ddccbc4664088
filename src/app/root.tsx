import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { withConsent } from '@/features/ads/consent';
import { colours } from '@/lib/theme';
import { ServicesContext, type Services } from '@/services/context';

import { NoticeGate } from './notice-gate';
import { FailureScreen } from './screens/failure';
import { useLaunch } from './use-launch';
import { useStorageCare } from './use-storage-care';

export function Root({ services }: { services: Services }) {
  const ready = useLaunch();
  const provided = useMemo(() => ({ ...services, ads: services.ads && withConsent(services.ads) }), [services]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.ground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={provided}>
          <StatusBar style="light" />
          <ErrorBoundary fallback={(retry) => <FailureScreen onRetry={retry} />}>
            <OverlayHost>{ready && <LoadedApp />}</OverlayHost>
          </ErrorBoundary>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp() {
  useStorageCare();
  return <NoticeGate />;
}
