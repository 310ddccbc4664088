import '@/lib/default-locale';

import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { useMidnightRollover } from '@/features/allowance/hooks/useMidnightRollover';
import type { Routes } from '@/lib/routes';
import { colours } from '@/lib/theme';

import { DoneScreen } from '../screens/done';
import { PlayerScreen } from '../screens/player';
import { Tabs } from './tabs';

// Already on for phones. In a browser it takes the hidden tabs out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.ground, card: colours.ground, primary: colours.lime },
};

export const RootNavigator = memo(function RootNavigator() {
  useMidnightRollover();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
        <Stack.Screen name="Done" getComponent={() => DoneScreen} options={{ animation: 'fade' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
