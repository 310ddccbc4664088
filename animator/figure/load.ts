import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { decodeFigure, encodeFigure } from './codec';
import type { Detail, Figure } from './figure';

const ANIMATOR = fileURLToPath(new URL('..', import.meta.url));
const CACHE = join(ANIMATOR, '.cache');
const SOURCE_FOLDERS = ['figure/muscles', 'figure/sculpt', 'figure/shape'];
const SOURCE_FILES = [
  'figure/codec.ts',
  'figure/drives.ts',
  'figure/figure.ts',
  'figure/mesh-normals.ts',
  'figure/skin-bones.ts',
  'figure/skin.ts',
  'rig/hand-shapes.ts',
  'rig/kinematics.ts',
  'rig/limb-frames.ts',
  'rig/maths.ts',
  'rig/pose.ts',
  'rig/shoulder.ts',
  'rig/skeleton.ts',
];

function hashSources() {
  const hash = createHash('sha256');
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ANIMATOR, folder)).map((name) => join(folder, name)),
  );
  for (const file of [...inFolders, ...SOURCE_FILES].filter((name) => !name.endsWith('.test.ts')).sort()) {
    hash.update(readFileSync(join(ANIMATOR, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

const SOURCES_HASH = hashSources();
const cachedFile = (detail: string) => join(CACHE, `figure-${SOURCES_HASH}-${detail}.bin`);

async function sculptIntoCache() {
  const { sculpt } = await import('./sculpt/sculpt');
  await mkdir(CACHE, { recursive: true });
  for (const [detail, figure] of Object.entries(await sculpt())) {
    // Other processes may be reading the cache, so a file appears whole or not at all.
    const draft = join(CACHE, `${randomUUID()}.tmp`);
    await writeFile(draft, encodeFigure(figure));
    await rename(draft, cachedFile(detail));
  }
}

let sculpting: Promise<void> | undefined;

/** The path of the figure's cached bytes. It is sculpted afresh when a source that shapes it has changed. */
export async function figureFile(detail: Detail): Promise<string> {
  if (!existsSync(cachedFile(detail))) await (sculpting ??= sculptIntoCache());
  return cachedFile(detail);
}

export const loadFigure = async (detail: Detail): Promise<Figure> =>
  decodeFigure(await readFile(await figureFile(detail)));
