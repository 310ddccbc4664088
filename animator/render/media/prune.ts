import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MEDIA_FOLDERS, pathOf } from './files';
import { BODY_FILES, filesOf, isSaved, type Manifest } from './manifest';

export const savedPaths = () =>
  MEDIA_FOLDERS.filter(isSaved)
    .flatMap((folder) => readdirSync(pathOf(folder), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));

/** Forgets every asset but `kept`, and removes the files that the manifest no longer lists. */
export function prune(manifest: Manifest, kept: readonly string[]) {
  const entries = Object.entries(manifest.assets).filter(([asset]) => kept.includes(asset));
  manifest.assets = Object.fromEntries(entries);
  const listed = new Set([...entries.flatMap((entry) => filesOf(...entry)), ...BODY_FILES].map(pathOf));
  for (const path of savedPaths()) if (!listed.has(path)) rmSync(path);
}
