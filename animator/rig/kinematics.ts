// Joint angles to bone transforms. The solver calls this hundreds of times a frame, so it allocates nothing.
import { Quaternion, Vector3 } from 'three';
import { JOINT, LIMB_JOINT, type Angles } from './joints';
import { degrees, radians, smoothstep, type Vec3 } from './maths';
import { shoulderRotation } from './shoulder';
import { BODY_BONES, BONE, BONES, MIRROR, SIDES, type Side } from './skeleton';
import { BONE_STRIDE } from './stance';

const X = new Vector3(1, 0, 0);
const Y = new Vector3(0, 1, 0);
const Z = new Vector3(0, 0, 1);

const PARENT = BONES.map(({ parent }) => (parent ? BONE[parent] : -1));
const FROM_BIND = BONES.map(({ spread }) => new Quaternion().setFromAxisAngle(Z, -radians(spread)));
const FIRST_LIMB_BONE = { L: BONE.clavicleL, R: BONE.clavicleR };

const step = new Quaternion();
const scratch = new Quaternion();
const pelvis = new Quaternion();
const chest = new Quaternion();
const shoulder = new Quaternion();
const current = new Quaternion();
const point = new Vector3();

function rotate(axis: Vector3, angle: number) {
  if (angle) current.multiply(step.setFromAxisAngle(axis, radians(angle)));
}

/** Where a bind-pose point goes when it moves rigidly with a bone. */
export function pointOnBone(bones: Float64Array, bone: number, bind: Vec3, target = new Vector3()) {
  const at = bone * BONE_STRIDE;
  const { joint } = BONES[bone];
  target.set(bind[0] - joint[0], bind[1] - joint[1], bind[2] - joint[2]).applyQuaternion(scratch.fromArray(bones, at));
  return target.set(target.x + bones[at + 4], target.y + bones[at + 5], target.z + bones[at + 6]);
}

/** Where a bind-pose direction points when it turns with a bone. */
export function directionOnBone(bones: Float64Array, bone: number, bind: Vec3, target = new Vector3()) {
  return target.fromArray(bind).applyQuaternion(scratch.fromArray(bones, bone * BONE_STRIDE));
}

/** Writes the current rotation, and the joint at `point` for the pelvis or on its parent for any other bone. */
function store(bones: Float64Array, bone: number) {
  const at = bone * BONE_STRIDE;
  if (bone > 0) pointOnBone(bones, PARENT[bone], BONES[bone].joint, point);
  scratch.multiplyQuaternions(current, FROM_BIND[bone]);
  // Spelt out, since `toArray` sees arrays of many kinds and is several times slower.
  bones[at] = scratch.x;
  bones[at + 1] = scratch.y;
  bones[at + 2] = scratch.z;
  bones[at + 3] = scratch.w;
  bones[at + 4] = point.x;
  bones[at + 5] = point.y;
  bones[at + 6] = point.z;
}

function bendSpine(bones: Float64Array, bone: number, flex: number, side: number, twist: number) {
  rotate(X, flex);
  rotate(Z, -side);
  rotate(Y, twist);
  store(bones, bone);
}

function placeTrunk(a: Angles, bones: Float64Array) {
  const j = JOINT;
  current.identity();
  rotate(Y, a[j.turn]);
  point.fromArray(a, j.x);
  bendSpine(bones, BONE.pelvis, a[j.lean], a[j.tilt], a[j.roll]);
  pelvis.copy(current);
  bendSpine(bones, BONE.lumbar1, a[j.lowerFlex] / 2, a[j.lowerSide] / 2, a[j.lowerTwist] / 2);
  bendSpine(bones, BONE.lumbar2, a[j.lowerFlex] / 2, a[j.lowerSide] / 2, a[j.lowerTwist] / 2);
  bendSpine(bones, BONE.chest1, a[j.upperFlex] / 2, a[j.upperSide] / 2, a[j.upperTwist] / 2);
  bendSpine(bones, BONE.chest2, a[j.upperFlex] / 2, a[j.upperSide] / 2, a[j.upperTwist] / 2);
  chest.copy(current);
  const flex = a[j.neckFlex] / 3;
  const side = a[j.neckSide] / 3;
  // A chin tuck tips the neck back and nods the head, so the face glides back almost level.
  bendSpine(bones, BONE.neck1, flex - a[j.chinTuck], side, a[j.neckTwist] * 0.2);
  bendSpine(bones, BONE.neck2, flex + a[j.chinTuck] * 0.3, side, a[j.neckTwist] * 0.3);
  bendSpine(bones, BONE.head, flex + a[j.chinTuck] * 0.9, side, a[j.neckTwist] * 0.5);
}

function placeArm(a: Angles, bones: Float64Array, side: Side) {
  const j = LIMB_JOINT[side];
  const mirror = MIRROR[side];
  const clavicle = FIRST_LIMB_BONE[side];
  shoulderRotation(a[j.armLift], a[j.armSweep], a[j.armSpin], shoulder);
  // The shoulder girdle rises and slides forward with the arm, on top of any shrug or squeeze.
  const reach = point.set(0, -1, 0).applyQuaternion(shoulder);
  const raise = degrees(Math.atan2(Math.hypot(reach.x, reach.z), -reach.y));
  current.copy(chest);
  rotate(Y, -mirror * (a[j.shoulderForward] + 10 * reach.z));
  rotate(Z, mirror * (a[j.shrug] + 26 * smoothstep(35, 180, raise)));
  store(bones, clavicle);
  current.copy(chest).multiply(shoulder.set(shoulder.x, mirror * shoulder.y, mirror * shoulder.z, shoulder.w));
  store(bones, clavicle + 1);
  rotate(X, -a[j.elbow]);
  store(bones, clavicle + 2);
  rotate(Y, -mirror * a[j.pronate]);
  rotate(X, -a[j.wrist]);
  rotate(Z, mirror * a[j.wristSide]);
  store(bones, clavicle + 3);
}

function placeLeg(a: Angles, bones: Float64Array, side: Side) {
  const j = LIMB_JOINT[side];
  const mirror = MIRROR[side];
  const thigh = FIRST_LIMB_BONE[side] + 4;
  current.copy(pelvis);
  rotate(X, -a[j.hipFlex]);
  rotate(Z, mirror * a[j.hipOut]);
  rotate(Y, mirror * a[j.hipTurn]);
  store(bones, thigh);
  rotate(X, a[j.knee]);
  store(bones, thigh + 1);
  rotate(Y, mirror * a[j.shinTurn]);
  rotate(X, -a[j.ankle]);
  rotate(Z, mirror * a[j.ankleSide]);
  store(bones, thigh + 2);
  rotate(X, -a[j.toes]);
  store(bones, thigh + 3);
}

/** Places every bone but the digits. */
export function placeBones(angles: Angles, bones: Float64Array = new Float64Array(BONES.length * BONE_STRIDE)) {
  placeTrunk(angles, bones);
  for (const side of SIDES) {
    placeArm(angles, bones, side);
    placeLeg(angles, bones, side);
  }
  return bones;
}

/** Adds the digits to placed bones, from each hand's `digitRotations`. */
export function placeDigits(bones: Float64Array, hands: Record<Side, readonly Quaternion[]>) {
  let bone = BODY_BONES.length;
  for (const side of SIDES) {
    for (const { x, y, z, w } of hands[side]) {
      current.fromArray(bones, PARENT[bone] * BONE_STRIDE);
      rotate(Z, BONES[bone].spread);
      current.multiply(step.set(x, MIRROR[side] * y, MIRROR[side] * z, w));
      store(bones, bone++);
    }
  }
  return bones;
}
