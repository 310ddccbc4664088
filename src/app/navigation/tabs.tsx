import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '@/lib/routes';

import { BodyScreen } from '../screens/body';
import { FavouritesScreen } from '../screens/favourites';
import { SettingsScreen } from '../screens/settings';
import { StretchLibraryScreen } from '../screens/stretch-library';
import { YogaLibraryScreen } from '../screens/yoga-library';
import { TabBar } from './tab-bar';
import { TabStack } from './tab-stack';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Body">{() => <TabStack home={BodyScreen} />}</Tab.Screen>
      <Tab.Screen name="Stretch">{() => <TabStack home={StretchLibraryScreen} />}</Tab.Screen>
      <Tab.Screen name="Yoga">{() => <TabStack home={YogaLibraryScreen} />}</Tab.Screen>
      <Tab.Screen name="Favourites">{() => <TabStack home={FavouritesScreen} />}</Tab.Screen>
      <Tab.Screen name="Settings">{() => <TabStack home={SettingsScreen} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
