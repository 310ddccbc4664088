import { LEG } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';

/** The widths of the shorts' trim. */
export const WAISTBAND = 3;
export const HEM = 1.3;

/** Centimetres below the top of the waistband, which dips a little at the front. */
export const belowWaist = (p: Vec3) => 101.6 - 0.14 * p[2] - p[1];

/** Centimetres above the hem. The bind pose holds the hands at this height too, far out to the side. */
export const aboveHem = (p: Vec3) => Math.min(16.5 - LEG.toLocal(p)[1], 2 * (36 - p[0]));

export const insideShorts = (p: Vec3) => Math.min(belowWaist(p), aboveHem(p));
