// Checks the committed media. `npm run render` mends what is missing or stale.
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { median, sum } from 'd3-array';
import { createFile, MP4BoxBuffer } from 'mp4box';
import { expect, test } from 'vitest';
import { ASSETS, hasMotion, loadMovement } from '../../motion/library';
import { BODY_INDEX_FILE, INDEX_FILE, pathOf, videoFile } from './files';
import { isBodyFresh, isFresh, readManifest } from './manifest';
import { savedPaths } from './prune';

const manifest = readManifest();
const clips = Object.entries(manifest.assets).flatMap(([asset, { clips, cues }]) =>
  clips.map(({ name, durationSec }) => ({ path: pathOf(videoFile(asset, name)), durationSec, cues })),
);

test('every movement has media made from its present motion', async () => {
  const movements = await Promise.all(ASSETS.filter(hasMotion).map(loadMovement));
  const fresh = movements.filter((movement) => isFresh(manifest, movement)).map(({ asset }) => asset);
  expect(ASSETS.filter((asset) => !fresh.includes(asset))).toEqual([]);
});

test('a changed motion is stale', async () => {
  const movement = await loadMovement(Object.keys(manifest.assets)[0]);
  expect(isFresh(manifest, movement)).toBe(true);
  expect(isFresh(manifest, { ...movement, fingerprint: 'another' })).toBe(false);
});

test('the turning body has the present look', () => {
  expect(isBodyFresh(manifest)).toBe(true);
});

test('the index lists exactly the files that are there', () => {
  const indexSource = [INDEX_FILE, BODY_INDEX_FILE].map((file) => readFileSync(pathOf(file), 'utf8')).join('');
  const listed = indexSource.matchAll(/require\('\.\.\/(.+?)'\)/g);
  expect(new Set(Array.from(listed, ([, file]) => pathOf(file)))).toEqual(new Set(savedPaths()));
});

test('file names stay distinct as Android resources', () => {
  const names = savedPaths().map((path) =>
    relative(pathOf(''), path)
      .toLowerCase()
      .replace(/[\\/]/g, '_')
      .replace(/\.\w+$|\W/g, ''),
  );
  expect(names.filter((name, i) => names.indexOf(name) !== i)).toEqual([]);
});

test('every clip is silent 1080 px H.264 at 30 fps that starts fast and seeks to its cues', () => {
  expect(clips).not.toEqual([]);
  for (const { path, durationSec, cues } of clips) {
    const mp4 = createFile();
    mp4.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(readFileSync(path)).buffer, 0));
    const { tracks } = mp4.getInfo();
    const highProfileLevel4 = 'avc1.640028';
    expect(tracks, path).toMatchObject([
      { codec: highProfileLevel4, video: { width: 1080, height: 1080 }, nb_samples: Math.round(durationSec * 30) },
    ]);
    expect(tracks[0].samples_duration / tracks[0].timescale, path).toBeCloseTo(durationSec);
    expect(mp4.boxes.map(({ type }) => type).join(), path).toMatch(/moov.*mdat/);
    const samples = mp4.getTrackSamplesInfo(tracks[0].id);
    for (const { atSec } of cues) expect(samples[Math.round(atSec * 30)].is_sync, `${path} at ${atSec}`).toBe(true);
  }
});

test('the median clip is under 140 KB, and all media under 110 MB', () => {
  expect(median(clips, ({ path }) => statSync(path).size)).toBeLessThan(140 * 1024);
  expect(sum(savedPaths(), (path) => statSync(path).size)).toBeLessThan(110 * 1024 ** 2);
});
