import { Quaternion, Vector3 } from 'three';
import { JOINTS } from '../rig/joints';
import { placeBones } from '../rig/kinematics';
import { BODY_BONES, BONES } from '../rig/skeleton';
import { BONE_STRIDE } from '../rig/stance';
import type { PosedBody } from './posed-body';

/** How a bone moves for each unit of one joint: a turn about the stage's origin, and a shift. */
export interface Rate {
  joint: number;
  turn: Vector3;
  shift: Vector3;
}

const NUDGE = 1e-4;
const nudged = new Float64Array(BONES.length * BONE_STRIDE);
const [before, change] = [new Quaternion(), new Quaternion()];
const [pivot, swept] = [new Vector3(), new Vector3()];

function hasMoved(bones: Float64Array, at: number) {
  for (let i = at; i < at + BONE_STRIDE; i++) if (nudged[i] !== bones[i]) return true;
  return false;
}

/** For each of `BODY_BONES`, its rate for every joint that moves it. */
export function boneRates({ angles, bones }: PosedBody): Rate[][] {
  const rates = BODY_BONES.map((): Rate[] => []);
  const trial = angles.slice();
  for (let joint = 0; joint < JOINTS.length; joint++) {
    trial[joint] += NUDGE;
    placeBones(trial, nudged);
    trial[joint] = angles[joint];
    for (let bone = 0, at = 0; bone < rates.length; bone++, at += BONE_STRIDE) {
      if (!hasMoved(bones, at)) continue;
      change.fromArray(nudged, at).multiply(before.fromArray(bones, at).conjugate());
      const turn = new Vector3(change.x, change.y, change.z).multiplyScalar(2 / NUDGE);
      pivot.fromArray(bones, at + 4);
      const shift = new Vector3()
        .fromArray(nudged, at + 4)
        .sub(pivot)
        .divideScalar(NUDGE);
      rates[bone].push({ joint, turn, shift: shift.sub(swept.crossVectors(turn, pivot)) });
    }
  }
  return rates;
}
