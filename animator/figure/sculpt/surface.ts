// The dense left half of the skin, and arithmetic on fields that hold one value for each of its vertices.
import type { Vec3 } from '../../rig/maths';
import { meshNormals, normalise } from '../mesh-normals';

export interface Surface {
  count: number;
  position: Float32Array;
  quads: Uint32Array;
  triangles: Uint32Array;
  /** Vertex v's neighbours are entries `neighbourStart[v]` up to `neighbourStart[v + 1]`. */
  neighbourStart: Uint32Array;
  neighbours: Uint32Array;
  /** 0, 1, 2 and so on. */
  vertices: Uint32Array;
}

export function surfaceOf({ position, quads }: { position: Float32Array; quads: Uint32Array }): Surface {
  const count = position.length / 3;
  const rings = Array.from({ length: count }, (): number[] => []);
  const triangles = new Uint32Array(quads.length * 1.5);
  for (let at = 0; at < quads.length; at += 4) {
    triangles.set([quads[at], quads[at + 1], quads[at + 2], quads[at], quads[at + 2], quads[at + 3]], at * 1.5);
    for (let corner = 0; corner < 4; corner++) {
      const vertex = quads[at + corner];
      rings[vertex].push(quads[at + ((corner + 1) % 4)]);
      // On the midline, the mirrored quad counts too.
      if (position[vertex * 3] === 0) rings[vertex].push(quads[at + ((corner + 3) % 4)]);
    }
  }
  const vertices = new Uint32Array(count).map((_, vertex) => vertex);
  return {
    count,
    position,
    quads,
    triangles,
    vertices,
    neighbourStart: startsOf(rings),
    neighbours: Uint32Array.from(rings.flat()),
  };
}

/** The values of the listed vertices, `size` to a vertex. */
export function gather(values: ArrayLike<number>, size: number, vertices: readonly number[]): Float32Array {
  const gathered = new Float32Array(vertices.length * size);
  vertices.forEach((vertex, slot) => {
    for (let part = 0; part < size; part++) gathered[slot * size + part] = values[vertex * size + part];
  });
  return gathered;
}

/** Cuts out the quads whose corners are all wanted. `sources` maps the patch's vertices back, and `slots` forth. */
export function patchOf(surface: Surface, wanted: (vertex: number) => boolean) {
  const sources: number[] = [];
  const slots = new Int32Array(surface.count).fill(-1);
  const quads: number[] = [];
  for (let at = 0; at < surface.quads.length; at += 4) {
    if (!wanted(surface.quads[at]) || !surface.quads.subarray(at + 1, at + 4).every(wanted)) continue;
    for (const vertex of surface.quads.subarray(at, at + 4)) {
      if (slots[vertex] < 0) slots[vertex] = sources.push(vertex) - 1;
      quads.push(slots[vertex]);
    }
  }
  return {
    patch: surfaceOf({ position: gather(surface.position, 3, sources), quads: new Uint32Array(quads) }),
    sources,
    slots,
  };
}

/** Where each list starts when they are laid end to end, and then where the last one ends. */
export function startsOf(lists: readonly (readonly unknown[])[]) {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, i) => (starts[i + 1] = starts[i] + list.length));
  return starts;
}

export const vectorAt = (vectors: Float32Array, v: number): Vec3 => [
  vectors[v * 3],
  vectors[v * 3 + 1],
  vectors[v * 3 + 2],
];

export function fieldOf({ count }: Surface, valueAt: (vertex: number) => number): Float32Array {
  const field = new Float32Array(count);
  for (let vertex = 0; vertex < count; vertex++) field[vertex] = valueAt(vertex);
  return field;
}

export function interleave(fields: readonly Float32Array[]): Float32Array {
  const joined = new Float32Array(fields[0].length * fields.length);
  fields.forEach((field, column) => {
    for (let vertex = 0; vertex < field.length; vertex++) joined[vertex * fields.length + column] = field[vertex];
  });
  return joined;
}

export const axesOf = (surface: Surface, vectors: Float32Array) =>
  [0, 1, 2].map((axis) => fieldOf(surface, (vertex) => vectors[vertex * 3 + axis]));

export function meanAround({ neighbourStart, neighbours }: Surface, field: Float32Array, vertex: number) {
  const start = neighbourStart[vertex];
  const end = neighbourStart[vertex + 1];
  let sum = 0;
  for (let at = start; at < end; at++) sum += field[neighbours[at]];
  return sum / (end - start);
}

export function blur(surface: Surface, field: Float32Array, rounds: number, where = surface.vertices): Float32Array {
  let from = field.slice();
  let to = field.slice();
  for (let round = 0; round < rounds; round++) {
    for (let i = 0; i < where.length; i++)
      to[where[i]] = 0.1 * from[where[i]] + 0.9 * meanAround(surface, from, where[i]);
    [from, to] = [to, from];
  }
  return from;
}

/** Blurs points or directions. Those on the midline stay in its plane. */
export function blurVectors(surface: Surface, vectors: Float32Array, rounds: number, where = surface.vertices) {
  const offMidline = where.filter((vertex) => surface.position[vertex * 3] !== 0);
  return interleave(
    axesOf(surface, vectors).map((field, axis) => blur(surface, field, rounds, axis ? where : offMidline)),
  );
}

/** The vertices within so many edges of `seed`. */
function grow({ count, neighbourStart, neighbours }: Surface, seed: readonly number[], rings: number) {
  const reached = new Uint8Array(count);
  const found = [...seed];
  for (const vertex of seed) reached[vertex] = 1;
  for (let ring = 0, i = 0; ring < rings; ring++) {
    for (const end = found.length; i < end; i++) {
      for (let at = neighbourStart[found[i]]; at < neighbourStart[found[i] + 1]; at++) {
        if (!reached[neighbours[at]]) found.push(neighbours[at]);
        reached[neighbours[at]] = 1;
      }
    }
  }
  return Uint32Array.from(found).sort();
}

export function normalsOf(surface: Surface, position: Float32Array, blurRounds: number) {
  const normals = meshNormals(surface.triangles, position);
  for (let at = 0; at < normals.length; at += 3) if (surface.position[at] === 0) normals[at] = 0;
  return normalise(blurVectors(surface, normals, blurRounds));
}

/** The same number of labels for every vertex, strongest first, and their shares of it. */
export interface Labels {
  label: Int16Array;
  share: Float32Array;
}

/** Blurs each label's patch, and keeps the `kept` strongest at each vertex. */
export function softenLabels(surface: Surface, rough: Labels, rounds: number, kept: number): Labels {
  const vertexOf = (entry: number) => Math.floor(entry / (rough.label.length / surface.count));
  const patches = new Map<number, number[]>();
  rough.label.forEach((id, entry) => {
    if (!patches.has(id)) patches.set(id, []);
    if (rough.share[entry] > 0) patches.get(id)?.push(entry);
  });
  const label = new Int16Array(surface.count * kept).fill(-1);
  const share = new Float32Array(surface.count * kept);
  for (const [id, entries] of patches) {
    const sharp = new Float32Array(surface.count);
    for (const entry of entries) sharp[vertexOf(entry)] += rough.share[entry];
    const area = grow(surface, [...new Set(entries.map(vertexOf))], Math.ceil(2.5 * Math.sqrt(rounds)));
    const soft = blur(surface, sharp, rounds, area);
    for (const vertex of area) {
      const first = vertex * kept;
      for (let at = first + kept - 1; at >= first && soft[vertex] > share[at]; at--) {
        if (at < first + kept - 1) {
          share[at + 1] = share[at];
          label[at + 1] = label[at];
        }
        share[at] = soft[vertex];
        label[at] = id;
      }
    }
  }
  return { label, share };
}
