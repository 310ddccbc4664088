import type { Vector3 } from 'three';
import { sided } from '../parts/contacts';
import { along, beams, bothSides, capsule, handGrip, held, towards } from '../parts/solids';
import { guidedHandle, pair, slide } from '../parts/tracks';
import type { Shift } from '../parts/shift';
import { pad } from '../parts/upholstery';
import type { BodyView } from '../prop';

/** A place by its distance to the left of, up the trunk from, and in front of the middle of the hips. */
type TrunkAxes = (x: number, up: number, before: number) => Vector3;

const PAD_X = 16;
const ON_SHOULDERS = 57.8;
const ARM = ON_SHOULDERS + 9;

/** Pads that rest on the shoulders, on arms from a carriage that is `root` in front of the trunk. */
export function shoulderYoke(at: TrunkAxes, root: number) {
  const up = towards(at(0, 0, 0), at(0, 1, 0));
  const gripAxis = towards(at(0, 0, 0), at(0, 1, -1));
  const arm = [at(PAD_X, ON_SHOULDERS, root), at(PAD_X, ARM, root), at(PAD_X, ARM, root < 0 ? 10 : -10)];
  return {
    pieces: pair(...pad(at(PAD_X, ON_SHOULDERS, -2), up.clone().negate(), 11, 22), ...beams(arm, { width: 4 })),
    handle: guidedHandle('shoulder grips', slide(at(24, 50, 29), up), gripAxis),
    /** A grip in each hand, on a horn from the yoke as `carried`. */
    grips: (body: BodyView, carried: Shift) =>
      bothSides((out, side) => {
        const [{ point }, axis] = [body.grip(side), sided(gripAxis, side)];
        return [
          handGrip(point, axis, 16),
          held(capsule(along(point, axis, 8), carried.point(at(out * PAD_X, ARM, 9)), 1.4)),
        ];
      }),
  };
}
