import { standing, type Motion } from '../../motion';
import { endlessCircle } from '../shared/circles';

export const motion: Motion = {
  cycle: true,
  keys: endlessCircle.map(({ cos: forward, sin: up, ...point }) => ({
    ...point,
    base: standing(),
    seconds: 0.4,
    effort: 0.6 + 0.4 * up,
    pose: {
      shrug: 11 + 18 * up,
      shoulderForward: -2 + 21 * forward,
      upperFlex: -1 + 3 * forward,
      neckFlex: 1 - 3 * forward,
    },
  })),
  view: { around: 125, above: 10, focus: ['head', 'chest1', 'chest2', 'armL', 'armR'] },
};
