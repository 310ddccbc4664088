import { Screen } from '@/components/ui/screen';

export function FavouritesScreen() {
  return <Screen title="Favourites" />;
}
