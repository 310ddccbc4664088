import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const type = (fontSize: number, lineHeight: number) => ({ fontSize, lineHeight });

const SIZES = {
  compact: { ring: 76, side: type(28, 32), name: type(24, 28), tip: type(14, 19), caption: 124, pause: 56, skip: 44 },
  regular: { ring: 96, side: type(38, 42), name: type(32, 36), tip: type(16, 22), caption: 180, pause: 76, skip: 56 },
  large: { ring: 140, side: type(56, 62), name: type(48, 54), tip: type(22, 30), caption: 190, pause: 88, skip: 68 },
};

/** Player's measures for a small phone, a usual one and a tablet. */
export function usePlayerSizes() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact = safeHeight < 720;
  const roomy = width >= 600 && safeHeight >= 900 ? SIZES.large : SIZES.regular;
  return { ...(isCompact ? SIZES.compact : roomy), isCompact };
}
