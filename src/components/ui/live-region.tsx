import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** Screen readers read its children out when they change. iOS has no live regions, so there `message` is announced. */
export function LiveRegion({ message, ...props }: ViewProps & { message: string | undefined }) {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return <View aria-live="polite" collapsable={false} {...props} />;
}
