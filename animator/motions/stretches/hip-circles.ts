import { handsOnHips, standing, type Motion } from '../../motion';
import { arcOf } from '../shared/circles';

export const motion: Motion = {
  keys: arcOf(8).map(({ cos: forward, sin: left, ...point }, i) => ({
    ...point,
    base: standing({ x: 19, toesOut: 10 }),
    // The first and last eighths start from rest and come to it.
    seconds: i === 1 || i === 8 ? 0.6 : 0.4,
    effort: 0.7 + 0.3 * Math.abs(left),
    pose: {
      ...{ lean: 4 - 10 * forward, lowerFlex: -2 * forward, neckFlex: -2 + 8 * forward },
      ...{ tilt: -4 * left, lowerSide: -9 * left, neckSide: 10 * left, knee: 8 },
    },
    place: { ...handsOnHips, pelvis: { x: 14 * left, z: 11 * forward + 2 } },
  })),
  view: { around: 22, above: 12 },
};
