// The shadow of a wide light overhead. Each patch that faces down is dropped into a pyramid of grids, the higher the
// coarser, so a heel leaves a crisp mark and a raised arm a faint, wide one.
import type { Patches } from '../patches';

/** Cells along each side of the shadow's picture. */
export const SHADOW_CELLS = 256;
/** Centimetres of floor along each side of it. */
export const SHADOW_SPAN = 400;

const LEVELS = 5;
const CELL = SHADOW_SPAN / SHADOW_CELLS;
/** The height at which a shadow is twice as blurred as at the floor. */
const SOFTENING_HEIGHT = 5;
/** How dark a fully covered cell is at each level. */
const DEPTHS = [3.8, 3, 1.8, 1, 0.45];

const grids = Array.from({ length: LEVELS }, (_, level) => new Float32Array((SHADOW_CELLS >> level) ** 2));
const spare = new Float32Array(SHADOW_CELLS ** 2);
const DARKNESS = Uint8Array.from({ length: 1024 }, (_, i) => Math.round(255 * (1 - Math.exp(-i / 256))));

/** `x` and `z` run from 0 to 1 across the floor. */
function drop(level: number, x: number, z: number, area: number) {
  const cells = SHADOW_CELLS >> level;
  const column = Math.floor(x * cells - 0.5);
  const row = Math.floor(z * cells - 0.5);
  if (column < 1 || row < 1 || column > cells - 3 || row > cells - 3) return;
  const across = x * cells - 0.5 - column;
  const down = z * cells - 0.5 - row;
  const amount = (DEPTHS[level] * area) / (CELL * CELL * (1 << (2 * level)));
  const grid = grids[level];
  const at = row * cells + column;
  grid[at] += amount * (1 - across) * (1 - down);
  grid[at + 1] += amount * across * (1 - down);
  grid[at + cells] += amount * (1 - across) * down;
  grid[at + cells + 1] += amount * across * down;
}

function blur(grid: Float32Array, cells: number) {
  const last = grid.length - 1;
  for (let i = 1; i < last; i++) spare[i] = grid[i - 1] + grid[i] + grid[i + 1];
  for (let i = cells + 1; i < last - cells; i++) grid[i] = (spare[i - cells] + spare[i] + spare[i + cells]) / 9;
}

function addEnlarged(fine: Float32Array, coarse: Float32Array, cells: number) {
  for (let row = 1; row < 2 * cells - 1; row++) {
    const rowStep = row & 1 ? cells : -cells;
    for (let column = 1; column < 2 * cells - 1; column++) {
      const near = (row >> 1) * cells + (column >> 1);
      const beside = near + (column & 1 ? 1 : -1);
      fine[row * 2 * cells + column] +=
        (9 * coarse[near] + 3 * (coarse[beside] + coarse[near + rowStep]) + coarse[beside + rowStep]) / 16;
    }
  }
}

/** Fills `darkness`, in rows along z, for the floor centred on `x` and `z`. */
export function castShadow(casters: readonly Patches[], x: number, z: number, darkness: Uint8Array) {
  for (const grid of grids) grid.fill(0);
  for (const { position, normal, area } of casters) {
    for (let i = 0; i < area.length; i++) {
      const covered = -normal[3 * i + 1] * area[i];
      if (!(covered > 0)) continue;
      const level = Math.min(Math.log2(1 + Math.max(position[3 * i + 1], 0) / SOFTENING_HEIGHT), LEVELS - 1.001);
      const finer = Math.floor(level);
      const across = (position[3 * i] - x) / SHADOW_SPAN + 0.5;
      const along = (position[3 * i + 2] - z) / SHADOW_SPAN + 0.5;
      drop(finer, across, along, covered * (finer + 1 - level));
      drop(finer + 1, across, along, covered * (level - finer));
    }
  }
  for (let level = LEVELS - 1; level >= 0; level--) {
    blur(grids[level], SHADOW_CELLS >> level);
    if (level) addEnlarged(grids[level - 1], grids[level], SHADOW_CELLS >> level);
  }
  const [shade] = grids;
  for (let i = 0; i < shade.length; i++) darkness[i] = DARKNESS[Math.min(shade[i] * 256, 1023) | 0];
}
