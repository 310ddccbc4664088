import { type Key, type Motion } from '../../motion';
import { headAndShoulders, seat, sittingTall } from '../shared/chair-stretches';

const looking = (name: string, neckTwist: number): Key => ({
  ...sittingTall,
  name,
  seconds: 1.4,
  pause: 0.8,
  effort: 1,
  pose: { ...sittingTall.pose, neckTwist },
});

export const motion: Motion = {
  props: [seat],
  keys: [
    looking('looking left', 68),
    { ...looking('looking ahead', 0), through: true, pause: 0, effort: 0.3 },
    looking('looking right', -68),
  ],
  view: { around: 8, above: 6, focus: headAndShoulders },
};
