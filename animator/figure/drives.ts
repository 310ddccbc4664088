// What changes the body's shape besides the bones' own movement: breath, and how far each joint is bent.
import { Quaternion, Vector3 } from 'three';
import { clamp, radians, smoothstep } from '../rig/maths';
import { BONE, BONES, SIDES, type LimbBone } from '../rig/skeleton';
import { BONE_STRIDE, type Stance } from '../rig/stance';

const TRUNK_DRIVES = ['chest', 'belly'] as const;
const LIMB_DRIVES = ['armDown', 'armUp', 'armForward', 'elbowBent', 'hipBent', 'kneeBent', 'heelRaised'] as const;
export type Drive = (typeof TRUNK_DRIVES)[number] | (typeof LIMB_DRIVES)[number];

export const DRIVES: readonly string[] = [
  ...TRUNK_DRIVES,
  ...SIDES.flatMap((side) => LIMB_DRIVES.map((drive) => drive + side)),
];

const LIMBS = SIDES.map((side) => {
  const of = (name: LimbBone) => BONE[`${name}${side}`];
  const first = DRIVES.indexOf(LIMB_DRIVES[0] + side);
  return { first, arm: of('arm'), forearm: of('forearm'), thigh: of('thigh'), shin: of('shin'), foot: of('foot') };
});
const PARENT = BONES.map(({ parent }) => (parent ? BONE[parent] : 0));
const ALONG = BONES.map(({ spread }) => new Vector3(0, -1, 0).applyAxisAngle(new Vector3(0, 0, 1), radians(spread)));

const values = new Float64Array(DRIVES.length);
const rotation = new Quaternion();
const direction = new Vector3();

/** Where a limb bone points, as its parent sees it in the bind pose. */
function pointing(bones: Float64Array, bone: number) {
  direction.copy(ALONG[bone]).applyQuaternion(rotation.fromArray(bones, bone * BONE_STRIDE));
  return direction.applyQuaternion(rotation.fromArray(bones, PARENT[bone] * BONE_STRIDE).invert());
}

/** 0 when a hinge is straight and 1 when it is folded flat. */
const folded = (bones: Float64Array, bone: number) => (1 - pointing(bones, bone).dot(ALONG[bone])) / 2;

/** The value of each of `DRIVES`. The next call reuses the result. */
export function driveValues({ bones, chest, belly }: Stance): Float64Array {
  values[0] = chest;
  values[1] = belly;
  for (const { first, arm, forearm, thigh, shin, foot } of LIMBS) {
    const reach = pointing(bones, arm);
    values[first] = smoothstep(-0.55, -1.05, reach.y);
    values[first + 1] = smoothstep(-0.55, 1, reach.y);
    values[first + 2] = clamp(reach.z);
    values[first + 3] = folded(bones, forearm);
    const stride = pointing(bones, thigh);
    values[first + 4] = smoothstep(-1, 0.6, stride.y) * smoothstep(-0.3, 0.2, stride.z);
    values[first + 5] = folded(bones, shin);
    values[first + 6] = clamp(-1.5 * pointing(bones, foot).z, -0.4, 1);
  }
  return values;
}
