import { type Motion } from '../../motion';
import { handsBehindHead, handsRising, seat, sittingTall, tallBack } from '../shared/chair-stretches';

export const motion: Motion = {
  props: [seat],
  keys: [
    sittingTall,
    ...handsRising,
    {
      name: 'hands on the head',
      seconds: 0.8,
      effort: 0.1,
      pose: { ...tallBack, neckFlex: 8 },
      place: { ...handsBehindHead, elbow: { x: 20 } },
    },
    {
      name: 'chin to the chest',
      seconds: 1.8,
      effort: 1,
      pose: { ...tallBack, upperFlex: 5, neckFlex: 50, shrug: -4 },
      place: { elbow: { x: 16 } },
    },
  ],
  view: { around: 118, above: 12, focus: ['head', 'pelvis', 'forearmL', 'forearmR'] },
};
