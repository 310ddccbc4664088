// npm run sheet -- <assets, ids or folders> [--blind] [--large] [--view around,above] [--out folder]
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { shuffle } from 'd3-array';
import { check } from '../checks/check';
import type { Figure } from '../figure/figure';
import { loadFigure } from '../figure/load';
import { hasMotion, loadMovement } from '../motion/library';
import { perform } from '../motion/perform';
import type { View } from '../motion/performance';
import { checkMuscleInView } from '../render/camera/muscle-in-view';
import { planShots, SAMPLE_EVERY } from '../render/camera/shots';
import { describe, sheetShots } from '../render/contact-sheet';
import { shoot } from '../render/film';
import { square } from '../render/look';
import { inRowsOf, saveGrid, type Tile } from '../render/pictures';
import { settingOf } from '../render/setting';
import { withStudio, type Studio } from '../render/studio';
import { assetsNamed, run } from './arguments';

const LAYOUTS = {
  small: { tile: square(378), columns: 5, leastTiles: 5, rowsPerSheet: 4 },
  large: { tile: square(660), columns: 3, leastTiles: 6, rowsPerSheet: 2 },
};

interface Options {
  layout: (typeof LAYOUTS)['small'];
  blind?: boolean;
  view?: View;
}

function viewFrom(text: string): View {
  const [around, above, ...more] = text.split(',').map(Number);
  if (more.length || !Number.isFinite(around + (above ?? 0))) throw new Error('--view takes degrees, such as 90,10.');
  return { around, above };
}

async function review(studio: Studio, figure: Figure, asset: string, label: string, { layout, blind, view }: Options) {
  const written = perform(await loadMovement(asset), figure);
  const performance = view
    ? { ...written, views: { ...written.views, main: { ...written.views.main, ...view } } }
    : written;
  const faults = [...check(written, { every: SAMPLE_EVERY }), ...checkMuscleInView(written, figure)];
  const plan = planShots(performance, figure);

  await studio.call('dress', settingOf(performance));
  const tiles: Tile[] = [];
  for (const shot of sheetShots(performance, plan, layout)) {
    const lines = [tiles.length % layout.columns ? '' : label, blind ? '' : (shot.key ?? shot.note)];
    const pixels = await shoot(studio, 'picture', performance, shot, layout.tile);
    tiles.push({ pixels, caption: lines.filter(Boolean).join('\n') });
  }
  const cameras = `view ${describe(plan.main)}${plan.form ? `, form view ${describe(plan.form)}` : ''}`;
  return { rows: inRowsOf(layout.columns, tiles), cameras, faults };
}

await run(async () => {
  const { values, positionals } = parseArgs({
    // Joined to its option, a negative angle is not taken for another option.
    args: process.argv.slice(2).join('\0').replace('--view\0', '--view=').split('\0').filter(Boolean),
    allowPositionals: true,
    options: {
      blind: { type: 'boolean' },
      large: { type: 'boolean' },
      view: { type: 'string' },
      out: { type: 'string', default: 'sheets' },
    },
  });
  if (!positionals.length) throw new Error('Name some motions, such as: npm run sheet -- back-squat poses/');
  const { blind } = values;
  const layout = LAYOUTS[values.large ? 'large' : 'small'];
  const options = { layout, blind, view: values.view ? viewFrom(values.view) : undefined };
  const named = assetsNamed(positionals);
  const unwritten = named.filter((asset) => !hasMotion(asset));
  if (unwritten.length) console.log(`${unwritten.length} without a motion yet`);
  const assets = named.filter(hasMotion);
  if (!assets.length) return false;
  if (blind) shuffle(assets);

  const folder = resolve(values.out, blind ? 'blind' : '');
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) if (/^sheet-\d+\.png$/.test(name)) await rm(join(folder, name));

  let waiting: Tile[][] = [];
  let sheets = 0;
  async function saveSheets() {
    for (const rows of inRowsOf(layout.rowsPerSheet, waiting)) {
      const file = join(folder, `sheet-${++sheets}.png`);
      await saveGrid(file, rows, layout.tile);
      console.log(`Saved ${file}`);
    }
    waiting = [];
  }

  const answers: string[] = [];
  const figure = await loadFigure('clip');
  await withStudio(figure, async (studio) => {
    for (const [i, asset] of assets.entries()) {
      const { rows, cameras, faults } = await review(studio, figure, asset, blind ? `${i + 1}` : asset, options).catch(
        (error: Error) => ({ rows: [], cameras: 'not drawn', faults: [error.message] }),
      );
      if (waiting.length + rows.length > layout.rowsPerSheet) await saveSheets();
      waiting.push(...rows);
      const summary = [`${asset} (${cameras}): ${faults.length ? 'faulty' : 'no faults'}`, ...faults].join('\n  ');
      if (blind) answers.push(`${i + 1}. ${summary}\n`);
      else console.log(summary);
    }
  });
  await saveSheets();
  if (blind) {
    const file = resolve(values.out, 'answers.txt');
    await writeFile(file, answers.join(''));
    console.log(`The answers and faults are in ${file}`);
  }
  return true;
});
