import { along, beam, soft, UP } from '../../equipment/parts/solids';
import type { Prop } from '../../equipment/prop';

const LENGTH_CM = 42;

/** A strap that hangs from the right hand, as far as the floor, for the left hand to find. */
export const hangingStrap: Prop = {
  name: 'strap',
  settings: {},
  fixed: [],
  moving(body) {
    const { point } = body.grip('R');
    const end = along(point, UP, -Math.min(LENGTH_CM, point.y));
    return [soft(beam(point, end, { width: 3.6, depth: 0.4, finish: 'cloth', across: [1, 0, 0] }))];
  },
};
