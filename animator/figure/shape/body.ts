// The left half of the smooth body that the muscles are raised on, in the bind pose.
import { ARM } from '../../rig/limb-frames';
import type { Vec3 } from '../../rig/maths';
import { head } from './head';
import { arm, leg } from './limbs';
import { blend, cone } from './solids';
import { trunk } from './trunk';

const CHEST_INSERTION = ARM.toBind([-1, 5.5, 1.6]);
const LAT_INSERTION = ARM.toBind([-4.4, 1.8, -2.8]);

/** The trunk with the front and back walls of the armpit. */
export function trunkAndFolds(p: Vec3) {
  const chestFold = cone(p, [9.5, 135.5, 4], CHEST_INSERTION, 5.2, 2.8);
  const latFold = cone(p, [8.2, 116, -1.8], LAT_INSERTION, 3, 3.6);
  const underCollarbone = cone(p, [8, 142.4, 2.6], [17.5, 142.6, -0.2], 4.4, 4.2);
  return blend(trunk(p), Math.min(blend(chestFold, underCollarbone, 1.5), latFold), 2);
}

export function body(p: Vec3) {
  const y = p[1];
  if (y < 72) return leg(p);
  if (p[0] > 36) return arm(p);
  if (y < 108) return blend(trunk(p), leg(p), 2.4);
  const belowHead = blend(trunkAndFolds(p), arm(p), 1.6);
  return y > 148 ? blend(belowHead, head(p), 1.2) : belowHead;
}
