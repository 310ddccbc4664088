import { catalogue } from '../../../src/data/catalogue';
import type { Routine } from '../../../src/data/schema';

const TABLES = { stretch: catalogue.stretches, pose: catalogue.poses, breathing: catalogue.breathing };

function coverAssetOf({ id, items, coverRefId }: Routine) {
  const item = items.find(({ refId }) => refId === coverRefId);
  const movement = item && TABLES[item.refType].find((entry) => entry.id === coverRefId);
  if (!movement) throw new Error(`The cover of ${id}, ${coverRefId}, is not one of its items.`);
  return movement.videoAsset;
}

/** By routine id, the asset whose peak is its cover. */
export const COVER_ASSETS = new Map(catalogue.routines.map((routine) => [routine.id, coverAssetOf(routine)]));

export const isCover = (asset: string) => [...COVER_ASSETS.values()].includes(asset);
