import { BufferAttribute, DynamicDrawUsage, type BufferGeometry, type Vector3 } from 'three';

/** A triangle turned away by less than this squared sine is kept, since the shader swells the skin a little. */
const GRAZING = 0.01;

/**
 * Gives a function that leaves in a geometry only the triangles that face an eye. WebGL drops the rest too, but only
 * after shading their vertices, which is a large part of a frame's time without a GPU.
 */
export function backFaceCuller(geometry: BufferGeometry) {
  const every = geometry.index!.array;
  const p = geometry.attributes.position.array;
  const kept = every.slice();
  const index = new BufferAttribute(kept, 1).setUsage(DynamicDrawUsage);
  geometry.setIndex(index);

  // prettier-ignore
  return ({ x, y, z }: Vector3) => {
    let count = 0;
    for (let i = 0; i < every.length; i += 3) {
      const a = 3 * every[i], b = 3 * every[i + 1], c = 3 * every[i + 2];
      const ux = p[b] - p[a], uy = p[b + 1] - p[a + 1], uz = p[b + 2] - p[a + 2];
      const vx = p[c] - p[a], vy = p[c + 1] - p[a + 1], vz = p[c + 2] - p[a + 2];
      const nx = uy * vz - uz * vy, ny = uz * vx - ux * vz, nz = ux * vy - uy * vx;
      const ex = x - p[a], ey = y - p[a + 1], ez = z - p[a + 2];
      const facing = nx * ex + ny * ey + nz * ez;
      if (facing * Math.abs(facing) < -GRAZING * (nx * nx + ny * ny + nz * nz) * (ex * ex + ey * ey + ez * ez)) continue;
      kept[count++] = every[i];
      kept[count++] = every[i + 1];
      kept[count++] = every[i + 2];
    }
    geometry.setDrawRange(0, count);
    index.needsUpdate = true;
  };
}
