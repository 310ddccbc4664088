import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens of a tab's stack. They open within whichever tab is showing. */
type TabStackRoutes = {
  /** The tab's own first screen. */
  Home: undefined;
  ExerciseList: { muscleId: string };
  ExerciseDetail: { exerciseId: string };
  StretchDetail: { stretchId: string };
  PoseDetail: { poseId: string };
  RoutinePreview: { routineId: string };
  Search: undefined;
  HealthNotice: undefined;
  AboutData: undefined;
  Licences: undefined;
};

export type TabName = 'Body' | 'Stretch' | 'Yoga' | 'Favourites' | 'Settings';
export type TabRoutes = Record<TabName, NavigatorScreenParams<TabStackRoutes> | undefined>;

/** Player and Done cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Player: { routineId: string };
  Done: { routineId: string; activeSec: number; finishedItems: number; workedMs: Record<string, number> };
};

export type Routes = TabStackRoutes & RootRoutes;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
