import type { Piece } from '../prop';
import { along, disc, turned, type Point, type Profile } from './solids';

/** Radius and thickness of 20, 10 and 5 kg plates. */
export const PLATES = {
  full: { radius: 22.5, thickness: 5 },
  medium: { radius: 16, thickness: 3.6 },
  small: { radius: 11.5, thickness: 2.8 },
};
export type PlateSize = keyof typeof PLATES;

const SLEEVE_RADIUS = 2.5;

/** A hub and a rim with a thin web between them. */
function plateProfile(size: PlateSize): Profile {
  const { radius, thickness } = PLATES[size];
  const half = thickness / 2;
  const rim = radius * 0.86;
  // prettier-ignore
  const face: Profile = [
    [SLEEVE_RADIUS, half], [4.4, half], [4.7, half], [5.3, half * 0.4], [5.6, half * 0.35],
    [rim - 0.9, half * 0.35], [rim - 0.6, half * 0.4], [rim, half], [rim + 0.3, half],
    [radius - 0.6, half], [radius - 0.15, half - 0.2], [radius, half - 0.7],
  ];
  return [...face.map(([r, y]) => [r, -y] as const), ...face.toReversed()];
}

/** Plates and a collar on a sleeve that starts at `shoulder`. The innermost plate comes first. */
export function loadedSleeve(shoulder: Point, outward: Point, length: number, sizes: readonly PlateSize[]): Piece[] {
  let loaded = 0;
  const next = (thickness: number) => along(shoulder, outward, (loaded += thickness) - thickness / 2);
  return [
    ...sizes.map((size) => turned(plateProfile(size), next(PLATES[size].thickness + 0.1), outward, 'iron')),
    disc(next(3), outward, 3.9, 3, 'rubber'),
    disc(along(shoulder, outward, -1.2), outward, 3.6, 2.4, 'steel'),
    disc(along(shoulder, outward, length / 2), outward, SLEEVE_RADIUS, length, 'steel'),
  ];
}
