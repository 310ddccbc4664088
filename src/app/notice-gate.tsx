import { View } from 'react-native';

import { usePref } from '@/db/user-store';
import { classes } from '@/lib/classes';
import { useDelayElapsed } from '@/lib/use-delay-elapsed';

import { RootNavigator } from './navigation/root-navigator';
import { FirstLaunchScreen } from './screens/first-launch';

/** Long enough for the notice to be drawn first. */
const PRELOAD_DELAY_MS = 150;

/** Shows the health notice until it is accepted. The navigator mounts hidden behind it while the user reads. */
export function NoticeGate() {
  const isAccepted = usePref('healthNoticeAcceptedAt') !== null;
  const isPreloadDue = useDelayElapsed(PRELOAD_DELAY_MS);
  return (
    <>
      <View
        aria-hidden={!isAccepted}
        collapsable={false}
        className={classes('flex-1', !isAccepted && 'pointer-events-none web:invisible')}
      >
        {(isAccepted || isPreloadDue) && <RootNavigator />}
      </View>
      {!isAccepted && (
        <View className="absolute inset-0">
          <FirstLaunchScreen />
        </View>
      )}
    </>
  );
}
