// npm run render [-- assets, ids, folders or body] [--force] [--jobs n]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { figureFile, loadFigure } from '../figure/load';
import { ASSETS, hasMotion, loadMovement } from '../motion/library';
import { renderTurntable } from '../render/body/turntable';
import { LOOK_VERSION } from '../render/look';
import { isBodyFresh, isFresh, readManifest, saveManifest, type Manifest } from '../render/media/manifest';
import { saveIndex } from '../render/media/media-index';
import { prune } from '../render/media/prune';
import { withStudio } from '../render/studio';
import { renderInWorkers } from '../render/workers';
import { assetsNamed, run } from './arguments';

const BODY = 'body';

const publish = (manifest: Manifest) => Promise.all([saveManifest(manifest), saveIndex(manifest)]);

async function renderBody(manifest: Manifest) {
  console.log('Rendering the turning body');
  const figure = await loadFigure('fine');
  await withStudio(figure, (studio) => renderTurntable(studio, figure));
  manifest.bodyLook = LOOK_VERSION;
  await publish(manifest);
}

/** A motion that cannot be loaded counts as stale, so that its error is reported with the rest. */
async function staleAmong(assets: readonly string[], manifest: Manifest) {
  const loaded = await Promise.allSettled(assets.map(loadMovement));
  return assets.filter((_, i) => loaded[i].status === 'rejected' || !isFresh(manifest, loaded[i].value));
}

/** Gives the assets that were refused. */
async function renderMotions(assets: readonly string[], jobs: number, manifest: Manifest) {
  console.log(`${assets.length} to render`);
  if (assets.length) await figureFile('clip');
  // Flows take longest, so they go first and no core is left alone with one at the end.
  const ordered = assets.toSorted((a, b) => Number(b.startsWith('flows/')) - Number(a.startsWith('flows/')));
  const refused: string[] = [];
  const started = Date.now();
  let done = 0;
  await renderInWorkers(ordered, jobs, async (asset, outcome) => {
    const minutesLeft = (((Date.now() - started) / ++done) * (assets.length - done)) / 60_000;
    const progress = `[${done}/${assets.length}, ${minutesLeft.toFixed(1)} min left] ${asset}`;
    if ('faults' in outcome) {
      refused.push(asset);
      console.log([`${progress} is refused:`, ...outcome.faults].join('\n  '));
    } else {
      console.log(progress);
      manifest.assets[asset] = outcome.rendered;
      await publish(manifest);
    }
  });
  return refused;
}

await run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { force: { type: 'boolean' }, jobs: { type: 'string' } },
  });
  const jobs = Number(values.jobs ?? availableParallelism());
  if (!Number.isInteger(jobs) || jobs < 1) throw new Error('--jobs takes a whole number, 1 or more.');
  const everything = [BODY, ...ASSETS];
  const chosen = positionals.length ? assetsNamed(positionals, everything) : everything;

  const manifest = readManifest();
  prune(manifest, ASSETS);
  await publish(manifest);
  if (chosen.includes(BODY) && (values.force || !isBodyFresh(manifest))) await renderBody(manifest);

  const written = chosen.filter(hasMotion);
  const unwritten = chosen.filter((asset) => asset !== BODY && !hasMotion(asset));
  const refused = await renderMotions(values.force ? written : await staleAmong(written, manifest), jobs, manifest);
  prune(manifest, ASSETS);

  if (unwritten.length) console.log(`${unwritten.length} without a motion yet`);
  if (refused.length) console.log(`${refused.length} refused: ${refused.join(' ')}`);
  return !unwritten.length && !refused.length;
});
