import { sittingOn, skinOf, type Motion } from '../../motion';
import { levelHips, seat, sittingTall } from '../shared/chair-stretches';

export const motion: Motion = {
  props: [seat],
  always: { pose: levelHips, place: { knee: { x: 31 } } },
  keys: [
    { ...sittingTall, base: sittingOn({ ...seat, hip: [0, seat.hip[1], 8] }, { feet: [33, 47] }) },
    {
      name: 'hands over the knees',
      through: true,
      seconds: 1.1,
      pose: { lean: 16, lowerFlex: 10, upperFlex: 10, neckFlex: 12 },
      place: { hand: { on: skinOf('knee', [0.6, 0.2, 1]), slides: true } },
    },
    {
      name: 'hands on the shins',
      through: true,
      seconds: 1,
      pose: { lean: 26, lowerFlex: 22, upperFlex: 16, neckFlex: 18 },
      place: { hand: { on: skinOf('shin', [0.7, 0, 1]), slides: true } },
      hands: 'prayer',
    },
    {
      name: 'head hanging',
      seconds: 1.6,
      pose: { lean: 38, lowerFlex: 40, upperFlex: 28, neckFlex: 38 },
      place: { hand: { on: skinOf('ankle', [1, 0, 0.3], -11), slides: true } },
      hands: 'prayer',
    },
  ],
  view: { around: 68, above: 32 },
};
