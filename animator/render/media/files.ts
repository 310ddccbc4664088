// Where each picture and clip lives, from src/. Android's resource names lose hyphens and extensions, so words
// are parted by underscores and no two files differ only in their extension.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import writeFileAtomic from 'write-file-atomic';
import type { BodyPicture } from '../../../src/data/media-types';
import type { ClipName } from '../../motion/performance';

export const MEDIA_FOLDERS = ['videos', 'posters', 'thumbnails', 'covers', 'body'].map((name) => `assets/${name}`);
export const INDEX_FILE = 'data/media.generated.ts';
/** Separate from `INDEX_FILE`, so that the app evaluates no clip's module at start-up. */
export const BODY_INDEX_FILE = 'data/body-pictures.generated.ts';
export const MANIFEST_FILE = 'data/media-manifest.generated.json';
export const MASKS_FILE = 'data/body-masks.generated.json';

const stem = (asset: string) => asset.replaceAll('-', '_');

export const videoFile = (asset: string, clip: ClipName) => `assets/videos/${stem(asset)}__${clip}.mp4`;
export const posterFile = (asset: string, clip: ClipName) => `assets/posters/${stem(asset)}__${clip}.webp`;
export const thumbnailFile = (asset: string) => `assets/thumbnails/${stem(asset)}.webp`;
export const coverFile = (asset: string) => `assets/covers/${stem(asset)}.webp`;
export const bodyFile = (imageAsset: string, size: keyof BodyPicture) => `assets/${imageAsset}__${size}.webp`;

export const pathOf = (file: string) => fileURLToPath(new URL(`../../../src/${file}`, import.meta.url));

/** A file appears whole or not at all, so a render can be stopped at any moment. */
export async function save(file: string, content: Buffer | string) {
  await mkdir(dirname(pathOf(file)), { recursive: true });
  await writeFileAtomic(pathOf(file), content, { fsync: false });
}
