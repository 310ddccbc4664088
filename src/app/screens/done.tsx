import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { content } from '@/db/content';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { RunSummary } from '@/features/player/components/RunSummary';
import { RatingOffer } from '@/features/rating/components/RatingOffer';
import type { ScreenProps } from '@/lib/routes';

export function DoneScreen({ navigation, route }: ScreenProps<'Done'>) {
  const routine = content.routines.get(route.params.routineId);

  function backToLibrary() {
    // The preview may be open in another tab, such as Favourites, which should not be left on it.
    const tabs = navigation.getState().routes[0].state;
    navigation.dispatch({ ...StackActions.popToTop(), target: tabs?.routes[tabs.index ?? 0].state?.key });
    navigation.popTo('Tabs', {
      screen: routine.kind === 'stretch' ? 'Stretch' : 'Yoga',
      params: { screen: 'Home', pop: true },
    });
  }

  return (
    <Screen
      scroll
      className="pb-3"
      footer={
        <View className="flex-row items-center gap-2">
          <FavouriteButton routine={routine} className="h-[52px] w-[52px] rounded-card" />
          <Button label="Back to library" className="flex-1" onPress={backToLibrary} />
        </View>
      }
    >
      <RunSummary routine={routine} result={route.params} />
      {route.params.finishedItems > 0 && <RatingOffer />}
    </Screen>
  );
}
