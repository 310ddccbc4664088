import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './icon';
import { Text } from './text';

const KINDS = {
  success: { icon: 'checkmark-circle', colour: 'lime', visibleMs: 2200 },
  info: { icon: 'information-circle', colour: 'soft', visibleMs: 3500 },
  error: { icon: 'alert-circle', colour: 'amber', visibleMs: 6000 },
} as const;

type ToastKind = keyof typeof KINDS;

export function showToast(message: string, kind: ToastKind = 'success') {
  Toast.show({ type: kind, text1: message, visibilityTime: KINDS[kind].visibleMs });
  AccessibilityInfo.announceForAccessibility(message);
}

const layoutFor = (kind: ToastKind) =>
  function ToastLayout({ text1, isVisible }: ToastConfigParams<unknown>) {
    return (
      <View
        role="alert"
        aria-hidden={!isVisible}
        className="mx-4 max-w-[90%] flex-row items-center gap-2 rounded-card border border-outline bg-raised px-4 py-3"
      >
        <Icon name={KINDS[kind].icon} colour={KINDS[kind].colour} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </View>
    );
  };

const LAYOUTS = { success: layoutFor('success'), info: layoutFor('info'), error: layoutFor('error') };
/** Clears the tab bar and the banner or pinned button above it. */
const CLEARANCE = 144;

/** Toasts never take a touch meant for what is under them. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden web:[&_*]:!pointer-events-none">
      <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + CLEARANCE} swipeable={false} />
    </View>
  );
}
