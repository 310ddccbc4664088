import '../global.css';

import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { colours } from '@/lib/theme';
import { ServicesContext, type Services } from '@/services/context';

import { RootNavigator } from './navigation/root-navigator';
import { useLaunch } from './use-launch';

export function Root({ services }: { services: Services }) {
  const ready = useLaunch();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.ground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style="light" />
          <OverlayHost>{ready && <RootNavigator />}</OverlayHost>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
