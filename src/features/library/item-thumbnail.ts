import type { RoutineItem } from '@/data/schema';
import { movementFor } from '@/db/content';
import { mediaFor } from '@/db/media';

export const getItemThumbnail = (item: RoutineItem) => mediaFor(movementFor(item).videoAsset).thumbnail;
