// A muscle is drawn on the body as a sheet between guide fibres. Skin belongs to the nearest sheet, so each is drawn a
// little inside its true borders.
import { ARM, LEG, type LimbFrame } from '../../rig/limb-frames';
import { radians, type Vec3 } from '../../rig/maths';
import { body, trunkAndFolds } from '../shape/body';
import { arm, leg } from '../shape/limbs';
import type { Solid } from '../shape/solids';
import { neck } from '../shape/trunk';

export interface Sheet {
  /** Null for bone and tendon. A list divides one belly evenly across its fibres. */
  muscle: string | readonly string[] | null;
  /** Centimetres by which its fullest part stands proud. */
  bulge: number;
  /** Side by side, each from origin to insertion. */
  fibres: readonly (readonly Vec3[])[];
  /** The shares of the way along the fibres between which it is flesh. Beyond them it is flat, pale tendon. */
  flesh?: readonly [from: number, to: number];
  /** How full it is at the origin, in the middle and at the insertion. */
  taper?: Vec3;
  /** How full it is at its first fibre, in the middle and at its last. */
  lean?: Vec3;
  /** A slab with rounded edges rather than a dome. */
  flat?: boolean;
}

function cast(solid: Solid, ray: (reach: number) => Vec3) {
  let reach = 0;
  while (reach < 30 && solid(ray(reach)) < 0) reach += 0.1;
  return ray(reach);
}

/** Points on the trunk, as seen from the front, the back, the side and above. */
export const front = (x: number, y: number) => cast(body, (reach) => [x, y, reach - 3]);
export const back = (x: number, y: number) => cast(body, (reach) => [x, y, -3 - reach]);
export const flank = (y: number, z: number) => cast(trunkAndFolds, (reach) => [reach, y, z]);
export const top = (x: number, z: number) => cast(body, (reach) => [x, 142 + reach, z]);

const around = (solid: Solid, toBind: LimbFrame['toBind']) => (along: number, angle: number) =>
  cast(solid, (reach) => toBind([reach * Math.sin(radians(angle)), along, reach * Math.cos(radians(angle))]));

/** Points round the neck or a limb: 0 degrees is the front, 90 the outside and 180 the back. */
export const onNeck = around(neck, ([x, y, z]) => [x, y, z - 1.2]);
export const onArm = around(arm, ARM.toBind);
export const onLeg = around(leg, LEG.toBind);

/** A band of tendon right round a limb. */
export const cuff = (on: typeof onArm, from: number, to: number): Sheet => ({
  muscle: null,
  bulge: 0,
  fibres: [from, to].map((along) => Array.from({ length: 9 }, (_, i) => on(along, i * 45))),
});
