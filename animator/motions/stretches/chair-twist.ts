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
  always: { place: { chest: { x: 0, z: 10 } } },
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
      name: 'hand beside the seat',
      through: true,
      seconds: 0.7,
      pose: { ...turned(0.6), neckTwist: 22 },
      place: { wristR: { x: 13, y: 67, z: 40 }, fistL: { x: 30, y: 45, z: -4, faces: 'in', thumb: 'forward' } },
      hands: { L: 'clasp' },
    },
    {
      name: 'hands placed',
      seconds: 0.6,
      pose: { ...turned(0.72), neckTwist: 25, elbowR: 30 },
      place: { handR: { on: skinOf('thighL', [1, 0, 0.9], 10) }, handL: createSeatEdgeGrip(-6) },
      hands: { L: 'clasp', R: 'cup' },
    },
    {
      name: 'looking behind',
      seconds: 1.6,
      pose: { ...turned(1), elbowR: 42 },
      place: { handL: createSeatEdgeGrip(-6) },
    },
  ],
  view: { around: 66, above: 12 },
};
