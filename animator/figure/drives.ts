// What changes the body's shape besides the bones' own movement: breath, and how far each joint is bent.
import { Quaternion, Vector3 } from 'three';
import { clamp, radians, smoothstep } from '../rig/maths';
import { BONE, BONES, MIRROR, SIDES, type LimbBone } from '../rig/skeleton';
import { BONE_STRIDE, type Stance } from '../rig/stance';

/** From where a left bone points, and where it pointed in the bind pose, as its parent sees them. */
type Measure = (now: Vector3, bind: Vector3) => number;

const folded: Measure = (now, bind) => (1 - now.dot(bind)) / 2;

const LIMB_DRIVES = {
  shrugged: ['clavicle', ({ y }) => smoothstep(0, 0.65, y)],
  squeezed: ['clavicle', ({ z }) => smoothstep(0, -0.5, z)],
  armDown: ['arm', ({ x, y }) => smoothstep(0.8, 0, x) * smoothstep(-0.2, -0.8, y)],
  armForward: ['arm', ({ x, z }) => smoothstep(0.1, 0.9, z) * smoothstep(1, -0.3, x)],
  armUp: ['arm', ({ y }) => smoothstep(-0.5, 1, y)],
  elbowBent: ['forearm', folded],
  hipBent: ['thigh', ({ y, z }) => smoothstep(-1, 0.7, y) * smoothstep(-0.1, 0.5, z + Math.max(y, 0))],
  hipOut: ['thigh', ({ x }) => smoothstep(0.25, 1, x)],
  hipOpen: ['thigh', ({ x, z }) => smoothstep(0.25, 0.7, x) * smoothstep(0.1, 0.7, z)],
  kneeBent: ['shin', folded],
  heelRaised: ['foot', ({ z }) => clamp(-1.5 * z, -0.4, 1)],
} satisfies Record<string, [LimbBone, Measure]>;

export type Drive = 'chest' | 'belly' | keyof typeof LIMB_DRIVES;

const SIDED_DRIVES = SIDES.flatMap((side) =>
  Object.entries<[LimbBone, Measure]>(LIMB_DRIVES).map(([name, [limbBone, measure]]) => {
    const bone = BONE[`${limbBone}${side}`];
    const spread = radians(limbBone === 'clavicle' ? 90 : Math.abs(BONES[bone].spread));
    const bind = new Vector3(Math.sin(spread), -Math.cos(spread), 0);
    return {
      name: name + side,
      bone,
      parent: BONE[BONES[bone].parent ?? 'pelvis'],
      mirror: MIRROR[side],
      bind,
      measure,
    };
  }),
);

export const DRIVES: readonly string[] = ['chest', 'belly', ...SIDED_DRIVES.map(({ name }) => name)];

/** A drive's index in `DRIVES`: the left one, if it has sides. */
export const leftDrive = (drive: string) => DRIVES.findIndex((name) => name === drive || name === `${drive}L`);

const values = new Float64Array(DRIVES.length);
const rotation = new Quaternion();
const now = new Vector3();

/** The value of each of `DRIVES`. The next call reuses the result. */
export function driveValues({ bones, chest, belly }: Stance): Float64Array {
  let at = 0;
  values[at++] = chest;
  values[at++] = belly;
  for (const { bone, parent, mirror, bind, measure } of SIDED_DRIVES) {
    now.set(mirror * bind.x, bind.y, 0).applyQuaternion(rotation.fromArray(bones, bone * BONE_STRIDE));
    now.applyQuaternion(rotation.fromArray(bones, parent * BONE_STRIDE).invert());
    values[at++] = measure(now.setX(mirror * now.x), bind);
  }
  return values;
}
