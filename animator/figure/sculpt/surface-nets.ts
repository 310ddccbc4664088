import { length, towardsSurface, type Solid } from '../shape/solids';

const SPAN = 1024;
const MARGIN = [0, 16, 256];
const STEP = [SPAN * SPAN, SPAN, 1];
const coordinate = (key: number, axis: number) => (Math.floor(key / STEP[axis]) % SPAN) - MARGIN[axis];

/**
 * Meshes the half of a symmetric solid where x ≥ 0 into quads, spreading over its surface from the midline at
 * `startHeight`. The first layer of cells straddles the midline, so the open edge lies exactly on x = 0.
 */
export function meshHalf(solid: Solid, cell: number, startHeight: number) {
  const samples = new Map<number, number>();
  const sample = (key: number) => {
    let distance = samples.get(key);
    if (distance === undefined) {
      distance = solid([
        Math.abs(coordinate(key, 0) - 0.5) * cell,
        coordinate(key, 1) * cell,
        coordinate(key, 2) * cell,
      ]);
      samples.set(key, distance);
    }
    return distance;
  };
  const cells: number[] = [];
  const vertices = new Map<number, number>();
  const vertexIn = (key: number) => {
    let vertex = vertices.get(key);
    if (vertex === undefined) vertices.set(key, (vertex = cells.push(key) - 1));
    return vertex;
  };

  let start = (Math.round(startHeight / cell) + MARGIN[1]) * SPAN + MARGIN[2];
  while (sample(start + 1) < 0) start++;
  vertexIn(start);

  const position: number[] = [];
  const quads: number[] = [];
  const corners = new Float64Array(8);
  for (const key of cells) {
    for (let i = 0; i < 8; i++) corners[i] = sample(key + (i & 1) * STEP[0] + ((i >> 1) & 1) * STEP[1] + (i >> 2));
    const onMidline = key < STEP[0];
    const sum = [0, 0, 0];
    let crossings = 0;
    for (let edge = 0; edge < 12; edge++) {
      const axis = edge >> 2;
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      const du = edge & 1;
      const dv = (edge >> 1) & 1;
      const corner = (du << u) | (dv << v);
      const from = corners[corner];
      const to = corners[corner | (1 << axis)];
      if (from < 0 === to < 0 || (onMidline && !(corner & 1))) continue;
      sum[axis] += from / (from - to);
      sum[u] += du;
      sum[v] += dv;
      crossings++;
      const owner = key + du * STEP[u] + dv * STEP[v];
      const quad = [
        vertexIn(owner),
        vertexIn(owner - STEP[u]),
        vertexIn(owner - STEP[u] - STEP[v]),
        vertexIn(owner - STEP[v]),
      ];
      if (owner === key) quads.push(...(from < 0 ? quad : quad.reverse()));
    }
    const x = onMidline ? 0 : (coordinate(key, 0) - 0.5 + sum[0] / crossings) * cell;
    const y = (coordinate(key, 1) + sum[1] / crossings) * cell;
    const z = (coordinate(key, 2) + sum[2] / crossings) * cell;
    const exact = towardsSurface(solid, [x, y, z]);
    if (length(exact[0] - x, exact[1] - y, exact[2] - z) < cell * 0.4) position.push(x && exact[0], exact[1], exact[2]);
    else position.push(x, y, z);
  }
  return { position: Float32Array.from(position), quads: Uint32Array.from(quads) };
}
