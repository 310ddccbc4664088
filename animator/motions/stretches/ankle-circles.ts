import { type Motion } from '../../motion';
import { seat, sittingTall } from '../shared/chair-stretches';
import { endlessCircle } from '../shared/circles';

export const motion: Motion = {
  props: [seat],
  cycle: true,
  keys: endlessCircle.map(({ cos: up, sin: out, ...point }) => ({
    ...sittingTall,
    ...point,
    seconds: 0.4,
    effort: 1,
    pose: {
      ...sittingTall.pose,
      hipFlexL: 90,
      hipOutL: 6,
      hipTurnL: 0,
      kneeL: 26,
      ankleL: -15 + 30 * up,
      ankleSideL: -7 + 20 * out,
      shinTurnL: 16 * out,
    },
    place: { ...sittingTall.place, footL: 'free' },
  })),
  view: { around: 52, above: 10, focus: ['thighL', 'shinL', 'toesL', 'footR', 'toesR'] },
};
