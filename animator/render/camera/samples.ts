import type { Figure } from '../../figure/figure';
import { skin } from '../../figure/skin';
import type { Stance } from '../../rig/stance';
import { vertexAreas, type Patches } from '../patches';

/** A few thousand vertices spread evenly over the skin, which stand for all of it. */
export interface Samples {
  figure: Figure;
  vertices: number[];
  /** One patch for each of `vertices`. */
  posed(stance: Stance): Patches;
}

const SPACING = 3;

/** The same number for points in the same small cube. */
export function cubeOf(position: ArrayLike<number>, point: number) {
  const along = (axis: number) => Math.floor(position[3 * point + axis] / SPACING) & 255;
  return (along(0) << 16) | (along(1) << 8) | along(2);
}

function sample(figure: Figure): Samples {
  const cubes = new Map<number, { vertex: number; area: number }>();
  vertexAreas(figure.position, figure.index).forEach((area, vertex) => {
    const key = cubeOf(figure.position, vertex) * 64 + figure.bone[vertex];
    const cube = cubes.get(key);
    if (cube) cube.area += area;
    else cubes.set(key, { vertex, area });
  });
  const vertices = Array.from(cubes.values(), ({ vertex }) => vertex);
  const area = Float32Array.from(cubes.values(), (cube) => cube.area);
  const position = new Float32Array(figure.position.length);
  const normal = new Float32Array(figure.position.length);
  const byStance = new WeakMap<Stance, Patches>();

  function gather(all: Float32Array) {
    const few = new Float32Array(3 * vertices.length);
    for (let i = 0; i < few.length; i++) few[i] = all[3 * vertices[(i / 3) | 0] + (i % 3)];
    return few;
  }

  return {
    figure,
    vertices,
    posed(stance) {
      if (!byStance.has(stance)) {
        skin(figure, stance, vertices, position, normal);
        byStance.set(stance, { position: gather(position), normal: gather(normal), area });
      }
      return byStance.get(stance)!;
    },
  };
}

const byFigure = new WeakMap<Figure, Samples>();

export function samplesOf(figure: Figure) {
  if (!byFigure.has(figure)) byFigure.set(figure, sample(figure));
  return byFigure.get(figure)!;
}
