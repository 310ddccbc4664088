import { HANDLE_RADIUS } from '../../rig/hand-shapes';
import { radians } from '../../rig/maths';
import { carriedBar, throughHands } from '../parts/contacts';
import { loadedSleeve } from '../parts/plates';
import { along, bothSides, framed, held, tube, vec } from '../parts/solids';
import type { BodyView, Prop } from '../prop';

const SLANT = 20;
const HALF_GRIP = 6;
const HALF_SHAFT = 41;

/** A 1.2 m cambered bar. Its bends lie in the hands, which may be 11 to 26 cm from its middle. */
export function ezBar() {
  const moving = (body: BodyView, [first]: readonly BodyView[]) => {
    const { centre, axis } = throughHands(body);
    const { reach } = throughHands(first);

    // Underhand or overhand, the slant turns the palms a little towards each other.
    const camber = body.grip('L').palm.projectOnPlane(axis).normalize();
    const rise = HALF_GRIP * Math.tan(radians(SLANT));
    const bends = [
      [0, rise],
      [Math.max(1, reach - HALF_GRIP - 7), rise],
      [reach - HALF_GRIP, -rise],
      [reach + HALF_GRIP, rise],
      [reach + HALF_GRIP + 5, 0],
      [HALF_SHAFT, 0],
    ];
    return bothSides((out) => {
      const outward = vec(axis).multiplyScalar(out);
      const path = bends.map(([x, offset]) => along(along(centre, outward, x), camber, offset));
      const [inner, ...rest] = loadedSleeve(along(centre, outward, HALF_SHAFT), outward, 18, ['small', 'small']);
      return [...tube(path, HANDLE_RADIUS, 'steel').map(held), framed(inner), ...rest];
    });
  };
  const prop: Prop = { name: 'EZ bar', settings: {}, fixed: [], moving };
  return { ...prop, handle: carriedBar('EZ bar', SLANT) };
}
