import { Screen } from '@/components/ui/screen';
import { SavedRoutines } from '@/features/library/components/SavedRoutines';

export function FavouritesScreen() {
  return (
    <Screen title="Favourites" scroll wide className="pt-2">
      <SavedRoutines />
    </Screen>
  );
}
