import type { Vector3 } from 'three';
import { beams, between, handGrip, held, towards, tube } from '../parts/solids';
import { pair } from '../parts/tracks';
import { pad } from '../parts/upholstery';

/** A place by its distance to the left of, up the trunk from, and in front of the middle of the hips. */
type TrunkAxes = (x: number, up: number, before: number) => Vector3;

/** Pads that rest on the shoulders, on arms from a carriage `root` in front of the trunk, with a grip before each. */
export function shoulderYoke(at: TrunkAxes, root: number) {
  const [gripTop, gripBottom] = [at(27, 62, 20), at(27, 48, 27)];
  const [grip, gripAxis] = [between(gripTop, gripBottom), towards(gripBottom, gripTop)];
  const pieces = pair(
    ...pad(at(15.5, 55.5, -2), towards(at(0, 1, 0), at(0, 0, 0)), 11, 22),
    ...beams([at(15.5, 56, root), at(15.5, 64.5, root), at(15.5, 64.5, root < 0 ? 10 : -10)], { width: 4 }),
    ...tube([at(15.5, 64.5, 9), gripTop], 1.4, 'steel').map(held),
    handGrip(grip, gripAxis, 16),
  );
  return { pieces, grip, gripAxis };
}
