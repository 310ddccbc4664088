// How well a posture and a movement read from a direction. `back` always points from the figure to the camera.
import { Vector3 } from 'three';
import { bodyView } from '../../rig/body-view';
import { smoothstep } from '../../rig/maths';
import { SIDES, type BoneName } from '../../rig/skeleton';
import type { Stance } from '../../rig/stance';
import type { Glimpse } from './sight';

const CHAINS: BoneName[][] = [
  ['pelvis', 'chest1', 'neck1', 'head'],
  ...SIDES.flatMap((s): BoneName[][] => [
    [`arm${s}`, `forearm${s}`, `hand${s}`, `middle2${s}`],
    [`thigh${s}`, `shin${s}`, `foot${s}`, `toes${s}`],
  ]),
];
/** Bends that sum to less than this, in centimetres of limb turned square, say little about where to look from. */
const SLIGHT_BENDS = 25;
const TRACKED_SAMPLES = 200;

const total = (vectors: readonly Vector3[], measure: (vector: Vector3) => number) =>
  vectors.reduce((sum, vector) => sum + measure(vector), 0);

/** The share of the vectors' length that is not foreshortened. */
export const shareAcross = (vectors: readonly Vector3[], back: Vector3) =>
  total(vectors, (vector) => Math.sqrt(Math.max(vector.lengthSq() - vector.dot(back) ** 2, 0))) /
  (total(vectors, (vector) => vector.length()) + 1e-6);

/** How some of the counted samples travel between the peak and each other glimpse. */
export function travelOf([peak, ...others]: readonly Glimpse[], counted: readonly boolean[]) {
  const samples = counted.flatMap((isCounted, i) => (isCounted ? [i] : []));
  const tracked = samples.filter((_, i) => i % Math.ceil(samples.length / TRACKED_SAMPLES) === 0);
  const place = ({ skin }: Glimpse, i: number) => new Vector3().fromArray(skin.position, 3 * i);
  return others.flatMap((other) => tracked.map((i) => place(other, i).sub(place(peak, i))));
}

export function readPosture({ bones }: Stance, focus?: readonly BoneName[]) {
  const { joint, direction } = bodyView(bones);
  const limbs: Vector3[] = [];
  const bends: Vector3[] = [];
  for (const chain of CHAINS) {
    let before = chain[0] === 'pelvis' ? new Vector3(0, 1, 0) : joint('neck1').sub(joint('pelvis')).normalize();
    chain.slice(0, -1).forEach((bone, i) => {
      const limb = joint(chain[i + 1]).sub(joint(bone));
      if (!focus || focus.includes(bone)) {
        limbs.push(limb);
        bends.push(before.cross(limb));
      }
      before = limb.clone().normalize();
    });
  }
  const front = direction('chest2', [0, 0, 1])
    .add(direction('head', [0, 0, 1]))
    .divideScalar(2);
  const seat = direction('pelvis', [0, -1, 0]);
  const groin = direction('pelvis', [0, -0.8, 0.6]);

  return (back: Vector3) => ({
    /** Limbs at their true length. */
    limbs: shareAcross(limbs, back),
    /** Joints at their true angle. */
    bends: total(bends, (bend) => Math.abs(bend.dot(back))) / (total(bends, (bend) => bend.length()) + SLIGHT_BENDS),
    /** From −1 behind the figure to 1 before its face. */
    front: front.dot(back),
    /** 1 along the trunk from beyond the head, and 2 if that shows the face upside down. */
    crown: smoothstep(0.4, 0.9, -seat.dot(back)) * (1 + Math.max(front.y, 0)),
    /** 1 when the camera looks up between the legs. */
    crotch: Math.max(smoothstep(0.35, 0.85, seat.dot(back)), smoothstep(0.62, 0.95, groin.dot(back))),
  });
}
