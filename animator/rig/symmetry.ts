import { JOINT, LIMB_JOINT, type Angles, type LimbJoint, type TrunkJoint } from './joints';

/** The trunk's joints that a mirror reverses. */
export const ONE_WAY_JOINTS: readonly string[] = [
  ...(['x', 'turn', 'tilt', 'roll'] as const),
  ...(['lowerSide', 'lowerTwist', 'upperSide', 'upperTwist', 'neckSide', 'neckTwist'] as const),
] satisfies TrunkJoint[];

/** The nearest pose that is the same on both sides. */
export function evened(angles: Angles): Angles {
  const even = angles.slice();
  for (const name of ONE_WAY_JOINTS) even[JOINT[name as TrunkJoint]] = 0;
  for (const [name, left] of Object.entries(LIMB_JOINT.L)) {
    const right = LIMB_JOINT.R[name as LimbJoint];
    even[left] = even[right] = (angles[left] + angles[right]) / 2;
  }
  return even;
}
