// One process of a render. It is sent an asset, saves its media and answers with an `Outcome`.
import { check } from '../checks/check';
import { loadFigure } from '../figure/load';
import { loadMovement } from '../motion/library';
import { perform } from '../motion/perform';
import { checkMuscleInView } from './camera/muscle-in-view';
import { film } from './film';
import { save } from './media/files';
import { hashOf, type Rendered } from './media/manifest';
import { openStudio, type Studio } from './studio';

export type Outcome = { rendered: Rendered } | { faults: string[] };

const loading = loadFigure('clip');
let studio: Studio | undefined;

function closeStudio() {
  studio?.close();
  studio = undefined;
}

async function render(asset: string): Promise<Outcome> {
  const figure = await loading;
  const movement = await loadMovement(asset);
  const performance = perform(movement, figure);
  const faults = [...check(performance, { every: 1 }), ...checkMuscleInView(performance, figure)];
  if (faults.length) return { faults };

  studio ??= await openStudio(figure);
  const { files, clips } = await film(studio, asset, performance, figure).catch((error: unknown) => {
    closeStudio();
    throw error;
  });
  await Promise.all(Array.from(files, ([file, content]) => save(file, content)));
  return { rendered: { hash: hashOf(movement.fingerprint), kind: performance.kind, clips, cues: performance.cues } };
}

process.on('message', async (asset: string) => {
  const outcome = await render(asset).catch((error: Error) => ({ faults: [error.message] }));
  process.send?.(outcome);
});
process.on('disconnect', () => process.exit());
process.on('exit', closeStudio);
