import type { Piece } from '../equipment/prop';
import type { Figure } from '../figure/figure';
import type { Frame, LitMuscle, View } from '../motion/performance';
import { actionOf } from './camera/action';
import { frameOn } from './camera/camera';
import { samplesOf } from './camera/samples';
import { square } from './look';
import { inRowsOf, saveGrid, type Tile } from './pictures';
import { settingFor } from './setting';
import { withStudio } from './studio';

export interface Still {
  frame: Frame;
  view?: View;
  lit?: LitMuscle[];
  fixedPieces?: Piece[];
  caption?: string;
}

/** Draws any frames side by side into one PNG, for work on the figure or a prop that no motion uses yet. */
export async function saveStills(
  file: string,
  figure: Figure,
  stills: readonly Still[],
  { side = 630, columns = 3 } = {},
) {
  const tiles: Tile[] = [];
  await withStudio(figure, async (studio) => {
    for (const { frame, view = {}, lit = [], fixedPieces = [], caption } of stills) {
      const action = actionOf(samplesOf(figure), [frame], fixedPieces, view);
      const camera = frameOn(action, { around: view.around ?? 35, above: view.above ?? 10 });
      await studio.call('dress', settingFor([frame], lit, fixedPieces));
      await studio.call('pose', frame);
      tiles.push({ pixels: await studio.call('picture', camera, square(side)), caption });
    }
  });
  await saveGrid(file, inRowsOf(columns, tiles), square(side));
}
