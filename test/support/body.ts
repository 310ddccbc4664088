import masks from '../../src/data/body-masks.generated.json';
import { catalogue } from '../../src/data/catalogue';

/** A point well inside a muscle at an angle, within a stage of the given size that the figure fits and is centred in. */
export function pointOn(muscleId, angleDeg, stage) {
  const { maskAsset } = catalogue.bodyFrames.find((frame) => frame.angleDeg === angleDeg);
  const cells = masks.frames[maskAsset].runs.replace(/(\d+)(\D)/g, (_run, count, mark) => mark.repeat(Number(count)));
  const letter = String.fromCharCode(97 + masks.muscleIds.indexOf(muscleId));
  const depthAt = (cell) => {
    let depth = 0;
    while ([1, -1, masks.width, -masks.width].every((step) => cells[cell + step * depth] === letter)) depth++;
    return depth;
  };
  const depths = Array.from(cells, (_mark, cell) => depthAt(cell));
  const deepest = depths.indexOf(Math.max(...depths));
  if (depths[deepest] === 0) throw new Error(`${muscleId} is out of sight at ${angleDeg} degrees`);

  const scale = pictureWidthIn(stage) / masks.width;
  return {
    x: stage.width / 2 + ((deepest % masks.width) + 0.5 - masks.width / 2) * scale,
    y: stage.height / 2 + (Math.floor(deepest / masks.width) + 0.5 - masks.height / 2) * scale,
  };
}

export const pictureWidthIn = ({ width, height }) => Math.min(width, (height * masks.width) / masks.height);
