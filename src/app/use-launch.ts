import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadUserTables } from '@/db/user-store';

import { FONT_FILES } from './font-files';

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
