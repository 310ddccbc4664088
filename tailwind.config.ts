import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colours, fonts, RADIUS } from './src/lib/theme';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/*.tsx'] },
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: { ...colours, transparent: 'transparent' },
    extend: {
      fontFamily: fonts,
      borderRadius: { card: `${RADIUS}px` },
      maxWidth: { reading: '680px', controls: '480px' },
    },
  },
} satisfies Config;
