import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { catalogue } from '../../../src/data/catalogue';
import type { FlowCue, Media } from '../../../src/data/media-types';
import type { ClipName } from '../../motion/performance';
import { LOOK_VERSION } from '../look';
import { isCover } from './covers';
import {
  bodyFile,
  coverFile,
  MANIFEST_FILE,
  MASKS_FILE,
  pathOf,
  posterFile,
  save,
  thumbnailFile,
  videoFile,
} from './files';

export interface Rendered {
  hash: string;
  kind: Media['kind'];
  clips: { name: ClipName; durationSec: number }[];
  cues: FlowCue[];
}

/** What has been rendered, and from what. */
export interface Manifest {
  /** The look version of the turning body. */
  bodyLook: number | null;
  assets: Record<string, Rendered>;
}

export const hashOf = (fingerprint: string) =>
  createHash('sha256').update(`${LOOK_VERSION} ${fingerprint}`).digest('hex').slice(0, 16);

export function readManifest(): Manifest {
  if (!existsSync(pathOf(MANIFEST_FILE))) return { bodyLook: null, assets: {} };
  return JSON.parse(readFileSync(pathOf(MANIFEST_FILE), 'utf8')) as Manifest;
}

/** One sorted line for each asset, so that a change is easy to review. */
export function saveManifest({ bodyLook, assets }: Manifest) {
  const lines = Object.keys(assets)
    .sort()
    .map((asset) => `"${asset}": ${JSON.stringify(assets[asset])}`);
  return save(MANIFEST_FILE, `{"bodyLook": ${bodyLook}, "assets": {\n${lines.join(',\n')}\n}}\n`);
}

export const filesOf = (asset: string, { clips }: Rendered) => [
  ...clips.flatMap(({ name }) => [videoFile(asset, name), posterFile(asset, name)]),
  thumbnailFile(asset),
  ...(isCover(asset) ? [coverFile(asset)] : []),
];

export const BODY_FILES = [
  ...catalogue.bodyFrames.flatMap(({ imageAsset }) => [bodyFile(imageAsset, 'sharp'), bodyFile(imageAsset, 'small')]),
  MASKS_FILE,
];

export const isSaved = (file: string) => existsSync(pathOf(file));

export function isFresh({ assets }: Manifest, { asset, fingerprint }: { asset: string; fingerprint: string }) {
  return assets[asset]?.hash === hashOf(fingerprint) && filesOf(asset, assets[asset]).every(isSaved);
}

export const isBodyFresh = ({ bodyLook }: Manifest) => bodyLook === LOOK_VERSION && BODY_FILES.every(isSaved);
