import { sittingOn, skinOf, type Motion } from '../../motion';
import { seat, createSeatEdgeGrip, sittingTall, tallBack } from '../shared/chair-stretches';

const turned = (share: number) => ({
  ...tallBack,
  lowerTwist: 12 * share,
  upperTwist: 40 * share,
  neckTwist: 52 * share,
  neckFlex: 0,
  neckSide: 0,
  shrug: -5,
});

export const motion: Motion = {
  props: [seat],
  lit: 'both',
  keys: [
    { ...sittingTall, base: sittingOn({ ...seat, hip: [0, seat.hip[1], 9] }, { feet: [12, 52] }) },
    {
      name: 'hands crossing',
      through: true,
      seconds: 0.9,
      pose: turned(0.3),
      place: { hand: 'free', wristR: { x: 4, y: 74, z: 33 }, wristL: { x: 34, y: 68, z: 20 } },
    },
    {
      name: 'hands placed',
      seconds: 1,
      pose: { ...turned(0.72), neckTwist: 25, wristL: -30 },
      place: { handR: { on: skinOf('thighL', [1, 0, 0.9], 10) }, handL: createSeatEdgeGrip(-8) },
      hands: { L: 'clasp', R: 'cup' },
    },
    {
      name: 'looking behind',
      seconds: 1.6,
      pose: { ...turned(1), wristL: -30 },
      place: { handL: createSeatEdgeGrip(-8) },
    },
  ],
  view: { around: 66, above: 12 },
};
