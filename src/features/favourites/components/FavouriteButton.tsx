import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import type { Routine } from '@/data/schema';
import { updateTable, useTable } from '@/db/user-store';

import { addFavourite, removeFavourite } from '../favourites';

export function FavouriteButton({ routine, className }: { routine: Routine; className?: string }) {
  const saved = useTable('favourites').some(({ routineId }) => routineId === routine.id);

  function toggle() {
    const favourite = { routineId: routine.id, createdAt: new Date().toISOString() };
    updateTable('favourites', (all) => (saved ? removeFavourite(all, routine.id) : addFavourite(all, favourite)));
    showToast(saved ? 'Removed from Favourites' : 'Saved to Favourites');
  }

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      colour={saved ? 'lime' : 'ink'}
      label={saved ? `Remove ${routine.title} from Favourites` : `Save ${routine.title} to Favourites`}
      onPress={toggle}
      className={className}
    />
  );
}
