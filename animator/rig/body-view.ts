import { Vector3 } from 'three';
import type { BodyView } from '../equipment/prop';
import { GRIP_CENTRE } from './hand-shapes';
import { directionOnBone, pointOnBone } from './kinematics';
import { ARM } from './limb-frames';
import { radians, type Vec3 } from './maths';
import { BONE, BONES, MIRROR, type BoneName, type Side } from './skeleton';

export const onSide = ([x, y, z]: Vec3, side: Side): Vec3 => [x * MIRROR[side], y, z];

/** Turns a direction of the standing figure into the same direction of that bone in the bind pose. */
export const bindDirection = (bone: number, standing: Vec3): Vec3 =>
  new Vector3(...standing).applyAxisAngle(new Vector3(0, 0, 1), radians(BONES[bone].spread)).toArray();

export function bodyView(bones: Float64Array): BodyView {
  const direction = (bone: BoneName, standing: Vec3) =>
    directionOnBone(bones, BONE[bone], bindDirection(BONE[bone], standing));
  return {
    direction,
    joint: (bone) => pointOnBone(bones, BONE[bone], BONES[BONE[bone]].joint),
    grip: (side) => ({
      point: pointOnBone(bones, BONE[`hand${side}`], onSide(ARM.toBind(GRIP_CENTRE), side)),
      thumb: direction(`hand${side}`, [MIRROR[side], 0, 0]),
      knuckles: direction(`hand${side}`, [0, -1, 0]),
      palm: direction(`hand${side}`, [0, 0, 1]),
    }),
  };
}
