import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadUserTables } from '@/db/user-store';
import { fonts } from '@/lib/theme';

const FONT_FILES = {
  [fonts.sans]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.display]: Inter_800ExtraBold,
  [fonts.mono]: JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the user's data behind the splash screen. True once the app can be shown. */
export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [tablesLoaded, setTablesLoaded] = useState(false);
  const ready = tablesLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void loadUserTables().then(() => setTablesLoaded(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
