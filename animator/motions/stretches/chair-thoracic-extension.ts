import { type Motion } from '../../motion';
import { handsBehindHead, handsRising, seat, sittingTall, tallBack } from '../shared/chair-stretches';

export const motion: Motion = {
  props: [seat],
  keys: [
    sittingTall,
    ...handsRising,
    {
      name: 'head cradled',
      seconds: 0.8,
      effort: 0.2,
      pose: { ...tallBack, neckFlex: 0 },
      place: { ...handsBehindHead, elbow: { x: 34 } },
    },
    {
      name: 'breastbone lifted',
      seconds: 1.8,
      effort: 1,
      pose: { ...tallBack, lean: -2, lowerFlex: -4, upperFlex: -23, neckFlex: -6, shoulderForward: -16 },
      place: { elbow: { x: 38 } },
    },
  ],
  view: { around: 125, above: 12 },
};
