import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerSizes } from './usePlayerSizes';

test.each([
  { top: 0, bottom: 0, expected: false },
  { top: 24, bottom: 48, expected: true },
])('isCompact is $expected at window height 740 with insets $top and $bottom', ({ top, bottom, expected }) => {
  Dimensions.set({ window: { width: 360, height: 740, scale: 3, fontScale: 1 } });
  useSafeAreaInsets.mockReturnValue({ top, bottom, left: 0, right: 0 });
  expect(renderHook(usePlayerSizes).result.current.isCompact).toBe(expected);
});
