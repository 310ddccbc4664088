// Solids as signed distances in centimetres: negative inside.
import { clamp, type Vec3 } from '../../rig/maths';

export type Solid = (point: Vec3) => number;

export const length = (x: number, y: number, z = 0) => Math.sqrt(x * x + y * y + z * z);

/** The union of two solids, filleted over `reach`. */
export function blend(a: number, b: number, reach: number) {
  const overlap = Math.max(reach - Math.abs(a - b), 0) / reach;
  return Math.min(a, b) - (overlap * overlap * reach) / 4;
}

/** `solid` without `tool`, rounded over `reach`. */
export const carve = (solid: number, tool: number, reach: number) => -blend(-solid, tool, reach);

export function ellipsoid(point: Vec3, centre: Vec3, radii: Vec3) {
  const x = (point[0] - centre[0]) / radii[0];
  const y = (point[1] - centre[1]) / radii[1];
  const z = (point[2] - centre[2]) / radii[2];
  const scaled = length(x, y, z);
  return (scaled * (scaled - 1)) / (length(x / radii[0], y / radii[1], z / radii[2]) + 1e-9);
}

/** A tapering capsule. */
export function cone(point: Vec3, from: Vec3, to: Vec3, fromRadius: number, toRadius: number) {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const dz = to[2] - from[2];
  const x = point[0] - from[0];
  const y = point[1] - from[1];
  const z = point[2] - from[2];
  const along = clamp((x * dx + y * dy + z * dz) / (dx * dx + dy * dy + dz * dz));
  return length(x - along * dx, y - along * dy, z - along * dz) - (fromRadius + (toRadius - fromRadius) * along);
}

/** How far a tube reaches from its axis in each direction, at one place along it. */
export type Section = readonly [along: number, outer: number, inner: number, front: number, back: number];

const STEPS_PER_CM = 100;

function interpolateSections(sections: readonly Section[]) {
  const start = sections[0][0];
  const steps = Math.round((sections[sections.length - 1][0] - start) * STEPS_PER_CM);
  const table = new Float32Array((steps + 1) * 4);
  const slope = (i: number, column: number) => {
    const before = sections[Math.max(i - 1, 0)];
    const after = sections[Math.min(i + 1, sections.length - 1)];
    return (after[column] - before[column]) / (after[0] - before[0]);
  };
  for (let step = 0, i = 0; step <= steps; step++) {
    const along = start + step / STEPS_PER_CM;
    while (i < sections.length - 2 && along > sections[i + 1][0]) i++;
    const span = sections[i + 1][0] - sections[i][0];
    const s = (along - sections[i][0]) / span;
    for (let column = 1; column <= 4; column++) {
      table[step * 4 + column - 1] =
        (1 - s) ** 2 * ((1 + 2 * s) * sections[i][column] + s * span * slope(i, column)) +
        s * s * ((3 - 2 * s) * sections[i + 1][column] + (s - 1) * span * slope(i + 1, column));
    }
  }
  return table;
}

/** A smooth tube along y through cross-sections. A `squareness` of 2 makes them ellipses, and more makes them boxier. */
export function loft(sections: readonly Section[], squareness = 2): Solid {
  const start = sections[0][0];
  const end = sections[sections.length - 1][0];
  const table = interpolateSections(sections);
  return (point) => {
    const at = Math.round((clamp(point[1], start, end) - start) * STEPS_PER_CM) * 4;
    const x = Math.abs(point[0] - (table[at] - table[at + 1]) / 2) + 1e-6;
    const z = Math.abs(point[2] - (table[at + 2] - table[at + 3]) / 2);
    const wide = (2 * x) / (table[at] + table[at + 1]);
    const deep = (2 * z) / (table[at + 2] + table[at + 3]);
    const scaled =
      squareness === 2 ? length(wide, deep) : (wide ** squareness + deep ** squareness) ** (1 / squareness);
    return carve(length(x, z) * (1 - 1 / scaled), Math.min(point[1] - start, end - point[1]), 1.5);
  };
}

/** Sections for a tube on the midline. */
export const centred = (rows: readonly (readonly [y: number, halfWidth: number, front: number, back: number])[]) =>
  rows.map(([y, halfWidth, front, back]): Section => [y, halfWidth, halfWidth, front, back]);

/** One Newton step from a point towards a solid's surface. */
export function towardsSurface(solid: Solid, point: Vec3): Vec3 {
  const nudge = 0.04;
  const distance = solid(point);
  const x = (solid([point[0] + nudge, point[1], point[2]]) - distance) / nudge;
  const y = (solid([point[0], point[1] + nudge, point[2]]) - distance) / nudge;
  const z = (solid([point[0], point[1], point[2] + nudge]) - distance) / nudge;
  const step = distance / Math.max(x * x + y * y + z * z, 0.5);
  return [point[0] - x * step, point[1] - y * step, point[2] - z * step];
}
