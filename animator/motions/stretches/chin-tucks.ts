import { type Motion } from '../../motion';
import { headAndShoulders, seat, sittingTall, tallBack } from '../shared/chair-stretches';

export const motion: Motion = {
  props: [seat],
  always: { pose: tallBack, place: { head: { faces: 'forward' } } },
  keys: [
    { ...sittingTall, pause: 0.6, pose: { ...sittingTall.pose, chinTuck: -12 } },
    { name: 'head drawn back', seconds: 1.1, pause: 2, pose: { chinTuck: 21 } },
  ],
  view: { around: 80, above: 2, focus: headAndShoulders },
};
