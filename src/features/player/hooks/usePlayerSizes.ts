import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const type = (fontSize: number, lineHeight: number) => ({ fontSize, lineHeight });

const SIZES = {
  compact: {
    ring: 72,
    side: type(28, 32),
    instruction: type(24, 28),
    instructionSmall: type(16, 19),
    name: type(24, 28),
    tip: type(14, 19),
    caption: 124,
    pause: 56,
    skip: 44,
  },
  regular: {
    ring: 88,
    side: type(38, 44),
    instruction: type(27, 40),
    instructionSmall: type(20, 23),
    name: type(32, 36),
    tip: type(16, 22),
    caption: 172,
    pause: 68,
    skip: 52,
  },
  large: {
    ring: 124,
    side: type(60, 68),
    instruction: type(48, 68),
    instructionSmall: type(36, 42),
    name: type(48, 54),
    tip: type(22, 30),
    caption: 190,
    pause: 88,
    skip: 68,
  },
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
