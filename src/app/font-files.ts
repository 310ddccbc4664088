import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fonts } from '@/lib/theme';

export const FONT_FILES = {
  [fonts.sans]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.display]: Inter_800ExtraBold,
  [fonts.mono]: JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};
