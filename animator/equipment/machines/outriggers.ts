import type { Vector3 } from 'three';
import { beams, disc, ACROSS, vec } from '../parts/solids';
import { pair } from '../parts/tracks';

/** Arms from the uprights of a stack at `z` out to a mirrored pair of pivots, with a brace between them. */
export function outriggers(hub: Vector3, z: number, rootHeight = hub.y) {
  const inner = vec(hub).setX(21);
  return [
    ...pair(...beams([[21, rootHeight, z], inner], { width: 5, depth: 6 })),
    disc(vec(hub).setX(0), ACROSS, 2.6, 2 * hub.x, 'frame'),
  ];
}
