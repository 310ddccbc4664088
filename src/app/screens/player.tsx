import { content } from '@/db/content';
import { Player } from '@/features/player/components/Player';
import type { ScreenProps } from '@/lib/routes';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  return <Player routine={content.routines.get(route.params.routineId)} />;
}
