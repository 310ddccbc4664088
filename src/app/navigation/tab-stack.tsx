import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/lib/routes';

import { AboutDataScreen } from '../screens/about-data';
import { ExerciseDetailScreen } from '../screens/exercise-detail';
import { ExerciseListScreen } from '../screens/exercise-list';
import { HealthNoticeScreen } from '../screens/health-notice';
import { LicencesScreen } from '../screens/licences';
import { PoseDetailScreen } from '../screens/pose-detail';
import { RoutinePreviewScreen } from '../screens/routine-preview';
import { SearchScreen } from '../screens/search';
import { StretchDetailScreen } from '../screens/stretch-detail';

const Stack = createNativeStackNavigator<Routes>();

/** Every tab has the same screens above its own first one, so a link never changes tab. */
export function TabStack({ home }: { home: ComponentType<ScreenProps<'Home'>> }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={home} />
      <Stack.Screen name="ExerciseList" getComponent={() => ExerciseListScreen} />
      <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
      <Stack.Screen name="StretchDetail" getComponent={() => StretchDetailScreen} />
      <Stack.Screen name="PoseDetail" getComponent={() => PoseDetailScreen} />
      <Stack.Screen name="RoutinePreview" getComponent={() => RoutinePreviewScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="HealthNotice" getComponent={() => HealthNoticeScreen} />
      <Stack.Screen name="AboutData" getComponent={() => AboutDataScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    </Stack.Navigator>
  );
}
