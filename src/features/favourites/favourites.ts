import type { Favourite } from '@/db/user-schema';

export const removeFavourite = (favourites: Favourite[], routineId: string) =>
  favourites.filter((favourite) => favourite.routineId !== routineId);

/** The newest comes first. */
export const addFavourite = (favourites: Favourite[], added: Favourite) => [
  added,
  ...removeFavourite(favourites, added.routineId),
];
