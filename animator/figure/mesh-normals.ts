/** Writes each vertex's unit normal, from the triangles round it. */
export function meshNormals(
  index: Uint32Array,
  position: Float32Array,
  normal: Float32Array = new Float32Array(position.length),
) {
  normal.fill(0);
  for (let at = 0; at < index.length; at += 3) {
    const a = index[at] * 3;
    const b = index[at + 1] * 3;
    const c = index[at + 2] * 3;
    const ux = position[b] - position[a];
    const uy = position[b + 1] - position[a + 1];
    const uz = position[b + 2] - position[a + 2];
    const vx = position[c] - position[a];
    const vy = position[c + 1] - position[a + 1];
    const vz = position[c + 2] - position[a + 2];
    const x = uy * vz - uz * vy;
    const y = uz * vx - ux * vz;
    const z = ux * vy - uy * vx;
    for (let corner = at; corner < at + 3; corner++) {
      const to = index[corner] * 3;
      normal[to] += x;
      normal[to + 1] += y;
      normal[to + 2] += z;
    }
  }
  return normalise(normal);
}

export function normalise(vectors: Float32Array) {
  for (let at = 0; at < vectors.length; at += 3) {
    const x = vectors[at];
    const y = vectors[at + 1];
    const z = vectors[at + 2];
    const scale = 1 / (Math.sqrt(x * x + y * y + z * z) || 1);
    vectors[at] = x * scale;
    vectors[at + 1] = y * scale;
    vectors[at + 2] = z * scale;
  }
  return vectors;
}
