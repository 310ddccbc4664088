import { standing, type Motion } from '../../motion';
import { arcOf } from '../shared/circles';

export const motion: Motion = {
  keys: arcOf(4).map(({ cos: left, sin: down, ...point }) => ({
    ...point,
    base: standing(),
    seconds: 0.9,
    effort: point.through ? 1 : 0.7,
    pose: { neckSide: 35 * left, neckFlex: 48 * down, neckTwist: 20 * left * down, upperFlex: 4 * down, shrug: -3 },
  })),
  view: { around: 10, above: 4, focus: ['head', 'chest2', 'clavicleL', 'clavicleR'] },
};
