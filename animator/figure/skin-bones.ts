// The bones that carry skin: the rig's own, and helpers that spread a limb's twist along its length.
import { Euler, Quaternion, Vector3 } from 'three';
import { radians } from '../rig/maths';
import { shoulderRotation, swingTowards } from '../rig/shoulder';
import { BONE, BONES, MIRROR, SIDES, type BoneName, type LimbBone } from '../rig/skeleton';
import { BONE_STRIDE } from '../rig/stance';

const HELPERS = {
  armRoot: 'arm',
  armMid: 'arm',
  forearmMid: 'forearm',
  forearmEnd: 'forearm',
  thighRoot: 'thigh',
} satisfies Record<string, LimbBone>;
export type HelperBone = keyof typeof HELPERS;

/** `follows` is the rig bone whose joint it turns about. */
export const SKIN_BONES: readonly { name: string; follows: number }[] = [
  ...BONES.map(({ name }, follows) => ({ name, follows })),
  ...SIDES.flatMap((side) =>
    Object.entries(HELPERS).map(([name, bone]) => ({ name: name + side, follows: BONE[`${bone}${side}`] })),
  ),
];
export const SKIN_BONE: Record<string, number> = Object.fromEntries(SKIN_BONES.map(({ name }, i) => [name, i]));

/** The shares of the upper arm's twist that the flesh takes at the shoulder and half way down. */
const ROOT_TWIST = 0.15;
const MID_TWIST = 0.58;
/** The share of the thigh's twist that the flesh takes at the hip. */
const HIP_TWIST = 0.35;

const PARENT = BONES.map(({ parent }) => (parent ? BONE[parent] : 0));
const UP = new Vector3(0, 1, 0);
const aboutZ = (angle: number) => new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), radians(angle));
const TO_BIND = aboutZ(BONES[BONE.armL].spread);
const FROM_BIND = TO_BIND.clone().invert();
const ALONG_ARM = new Vector3(0, -1, 0).applyQuaternion(TO_BIND);

const ARMS = SIDES.map((side) => {
  const of = (name: LimbBone | HelperBone) => SKIN_BONE[name + side];
  return {
    mirror: MIRROR[side],
    clavicle: of('clavicle'),
    root: of('armRoot'),
    mid: of('armMid'),
    arm: of('arm'),
    forearm: of('forearm'),
    forearmMid: of('forearmMid'),
    forearmEnd: of('forearmEnd'),
    hand: of('hand'),
  };
});
type Arm = (typeof ARMS)[number];
const armWith = (part: 'arm' | 'hand', name: BoneName) => ARMS.find((arm) => arm[part] === BONE[name]);
const AS_UPPER_ARM = BONES.map(({ name }) => armWith('arm', name));
const AS_HAND = BONES.map(({ name }) => armWith('hand', name));

const AS_THIGH = BONES.map(({ name, spread }) =>
  name.startsWith('thigh')
    ? { root: SKIN_BONE[name.replace('thigh', 'thighRoot')], toBind: aboutZ(spread) }
    : undefined,
);

const euler = new Euler();
const rotations = SKIN_BONES.map(() => new Quaternion());
const relative = new Quaternion();
const resting = new Quaternion();
const step = new Quaternion();
const direction = new Vector3();

/** A bone's rotation on another, as if both were on the left. */
function rotationOn(base: number, bone: number, mirror: number) {
  const { x, y, z, w } = relative.copy(rotations[base]).invert().multiply(rotations[bone]);
  return relative.set(x, mirror * y, mirror * z, w);
}

/** Radians of outward twist about a left arm, within half a turn of `middle` degrees. */
function twistOf({ x, y, w }: Quaternion, middle: number) {
  const twist = -2 * Math.atan2(x * ALONG_ARM.x + y * ALONG_ARM.y, w);
  return twist - 2 * Math.PI * Math.round((twist - radians(middle)) / (2 * Math.PI));
}

function twisted(helper: number, bone: number, outward: number, mirror: number) {
  const sin = -Math.sin(outward / 2);
  step.set(ALONG_ARM.x * sin, mirror * ALONG_ARM.y * sin, 0, Math.cos(outward / 2));
  rotations[helper].multiplyQuaternions(rotations[bone], step);
}

/** A rotation has two quaternions. Neighbours blend the short way only when theirs agree. */
function agree(bone: number, neighbour: number) {
  const q = rotations[bone];
  if (q.dot(rotations[neighbour]) < 0) q.set(-q.x, -q.y, -q.z, -q.w);
}

function spreadShoulderTwist({ mirror, clavicle, root, mid, arm }: Arm) {
  // The whole twist can pass half a turn, so it is measured in two parts that cannot: to the resting spin, and from it.
  direction.copy(ALONG_ARM).applyQuaternion(rotationOn(BONE.chest2, arm, mirror));
  shoulderRotation(...swingTowards(direction), 0, resting).multiply(FROM_BIND);
  const spin = twistOf(step.copy(resting).invert().multiply(relative), 0);
  const twist = spin + twistOf(rotationOn(clavicle, BONE.chest2, mirror).multiply(resting), 50);
  twisted(root, arm, (ROOT_TWIST - 1) * twist, mirror);
  twisted(mid, arm, (MID_TWIST - 1) * twist, mirror);
  agree(root, clavicle);
  agree(mid, root);
  agree(arm, mid);
}

function spreadPronation({ mirror, forearm, forearmMid, forearmEnd, hand }: Arm) {
  const twist = twistOf(rotationOn(forearm, hand, mirror), -90);
  twisted(forearmMid, forearm, twist / 2, mirror);
  twisted(forearmEnd, forearm, twist, mirror);
  agree(hand, forearmEnd);
}

function spreadHipTwist(thigh: number, root: number, toBind: Quaternion) {
  const twist = euler.setFromQuaternion(rotationOn(BONE.pelvis, thigh, 1).multiply(toBind), 'XZY').y;
  step.setFromAxisAngle(direction.copy(UP).applyQuaternion(toBind), (HIP_TWIST - 1) * twist);
  rotations[root].multiplyQuaternions(rotations[thigh], step);
  agree(root, BONE.pelvis);
  agree(thigh, root);
}

/** Each skin bone's rotation from the bind pose. The next call reuses the result. */
export function skinRotations(bones: Float64Array): readonly Quaternion[] {
  for (let bone = 0; bone < BONES.length; bone++) {
    rotations[bone].fromArray(bones, bone * BONE_STRIDE);
    const upperArm = AS_UPPER_ARM[bone];
    const hand = AS_HAND[bone];
    const thigh = AS_THIGH[bone];
    if (upperArm) spreadShoulderTwist(upperArm);
    else if (hand) spreadPronation(hand);
    else if (thigh) spreadHipTwist(bone, thigh.root, thigh.toBind);
    else agree(bone, PARENT[bone]);
  }
  return rotations;
}
