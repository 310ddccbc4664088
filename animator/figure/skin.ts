// Each vertex stands off a core point inside the body. Cores blend linearly between their bones, and the flesh turns
// about them rigidly, so a joint neither collapses nor balloons. This is the hottest code here: it stays in scalars.
import { BONES } from '../rig/skeleton';
import { BONE_STRIDE, type Stance } from '../rig/stance';
import { driveValues } from './drives';
import type { Figure } from './figure';
import { SKIN_BONES, skinRotations } from './skin-bones';

/** For each skin bone, three rows of its matrix and then its quaternion. */
const STRIDE = 16;
const transforms = new Float64Array(SKIN_BONES.length * STRIDE);
const BIND_JOINTS = Float64Array.from(SKIN_BONES.flatMap(({ follows }) => BONES[follows].joint));

function placeSkinBones(bones: Float64Array) {
  const rotations = skinRotations(bones);
  const m = transforms;
  for (let bone = 0; bone < SKIN_BONES.length; bone++) {
    const { x, y, z, w } = rotations[bone];
    const at = bone * STRIDE;
    m[at] = 1 - 2 * (y * y + z * z);
    m[at + 1] = 2 * (x * y - z * w);
    m[at + 2] = 2 * (x * z + y * w);
    m[at + 4] = 2 * (x * y + z * w);
    m[at + 5] = 1 - 2 * (x * x + z * z);
    m[at + 6] = 2 * (y * z - x * w);
    m[at + 8] = 2 * (x * z - y * w);
    m[at + 9] = 2 * (y * z + x * w);
    m[at + 10] = 1 - 2 * (x * x + y * y);
    m[at + 12] = x;
    m[at + 13] = y;
    m[at + 14] = z;
    m[at + 15] = w;
    const joint = SKIN_BONES[bone].follows * BONE_STRIDE + 4;
    const bind = bone * 3;
    for (let axis = 0, row = at; axis < 3; axis++, row += 4) {
      const turned =
        m[row] * BIND_JOINTS[bind] + m[row + 1] * BIND_JOINTS[bind + 1] + m[row + 2] * BIND_JOINTS[bind + 2];
      m[row + 3] = bones[joint + axis] - turned;
    }
  }
}

export type Skinned = Pick<
  Figure,
  'position' | 'normal' | 'core' | `weight${'' | 'Start' | 'Bone'}` | `morph${'Start' | 'Drive' | 'Offset'}`
>;

/** Poses the listed vertices, writing vertex v at 3v of `position` and, if it is given, `normal`. */
export function skin(
  figure: Skinned,
  stance: Stance,
  vertices: ArrayLike<number>,
  position: Float32Array,
  normal?: Float32Array,
): void {
  placeSkinBones(stance.bones);
  const drives = driveValues(stance);
  const m = transforms;
  const { position: bind, normal: bindNormal, core, weightStart, weightBone, weight } = figure;
  const { morphStart, morphDrive, morphOffset } = figure;

  for (let i = 0; i < vertices.length; i++) {
    const vertex = vertices[i];
    const at = vertex * 3;
    let x = bind[at],
      y = bind[at + 1],
      z = bind[at + 2];
    for (let morph = morphStart[vertex], end = morphStart[vertex + 1]; morph < end; morph++) {
      const drive = drives[morphDrive[morph]];
      x += drive * morphOffset[morph * 3];
      y += drive * morphOffset[morph * 3 + 1];
      z += drive * morphOffset[morph * 3 + 2];
    }

    const first = weightStart[vertex],
      end = weightStart[vertex + 1];
    if (end - first === 1) {
      const b = weightBone[first] * STRIDE;
      position[at] = m[b] * x + m[b + 1] * y + m[b + 2] * z + m[b + 3];
      position[at + 1] = m[b + 4] * x + m[b + 5] * y + m[b + 6] * z + m[b + 7];
      position[at + 2] = m[b + 8] * x + m[b + 9] * y + m[b + 10] * z + m[b + 11];
      if (!normal) continue;
      const nx = bindNormal[at],
        ny = bindNormal[at + 1],
        nz = bindNormal[at + 2];
      normal[at] = m[b] * nx + m[b + 1] * ny + m[b + 2] * nz;
      normal[at + 1] = m[b + 4] * nx + m[b + 5] * ny + m[b + 6] * nz;
      normal[at + 2] = m[b + 8] * nx + m[b + 9] * ny + m[b + 10] * nz;
      continue;
    }

    const cx = core[at],
      cy = core[at + 1],
      cz = core[at + 2];
    let px = 0,
      py = 0,
      pz = 0,
      qx = 0,
      qy = 0,
      qz = 0,
      qw = 0;
    for (let entry = first; entry < end; entry++) {
      const b = weightBone[entry] * STRIDE;
      const share = weight[entry];
      px += share * (m[b] * cx + m[b + 1] * cy + m[b + 2] * cz + m[b + 3]);
      py += share * (m[b + 4] * cx + m[b + 5] * cy + m[b + 6] * cz + m[b + 7]);
      pz += share * (m[b + 8] * cx + m[b + 9] * cy + m[b + 10] * cz + m[b + 11]);
      qx += share * m[b + 12];
      qy += share * m[b + 13];
      qz += share * m[b + 14];
      qw += share * m[b + 15];
    }
    const scale = 2 / (qx * qx + qy * qy + qz * qz + qw * qw);
    x -= cx;
    y -= cy;
    z -= cz;
    let tx = scale * (qy * z - qz * y),
      ty = scale * (qz * x - qx * z),
      tz = scale * (qx * y - qy * x);
    position[at] = px + x + qw * tx + (qy * tz - qz * ty);
    position[at + 1] = py + y + qw * ty + (qz * tx - qx * tz);
    position[at + 2] = pz + z + qw * tz + (qx * ty - qy * tx);
    if (!normal) continue;
    const nx = bindNormal[at],
      ny = bindNormal[at + 1],
      nz = bindNormal[at + 2];
    tx = scale * (qy * nz - qz * ny);
    ty = scale * (qz * nx - qx * nz);
    tz = scale * (qx * ny - qy * nx);
    normal[at] = nx + qw * tx + (qy * tz - qz * ty);
    normal[at + 1] = ny + qw * ty + (qz * tx - qx * tz);
    normal[at + 2] = nz + qw * tz + (qx * ty - qy * tx);
  }
}
