import { CubicInterpolant } from 'three';
import { clamp } from '../../rig/maths';

/** A smooth function through [at, value] pairs in rising order; level beyond the ends. */
export function curve(...pairs: (readonly [at: number, value: number])[]) {
  const places = Float64Array.from(pairs, ([at]) => at);
  const spline = new CubicInterpolant(
    places,
    Float64Array.from(pairs, ([, value]) => value),
    1,
  );
  return (at: number): number => spline.evaluate(clamp(at, places[0], places[places.length - 1]))[0];
}

/** A soft mound: 1 at the origin, about a third at distance 1. */
export const mound = (u: number, v = 0, w = 0) => Math.exp(-u * u - v * v - w * w);
