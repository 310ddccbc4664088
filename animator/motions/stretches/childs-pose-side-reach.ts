import { allFours, floor, heading, mat, type Goal, type Motion } from '../../motion';

const folded = { lean: 56, lowerFlex: 37, upperFlex: 8, knee: 156, ankle: -66, turn: 0, tilt: 0 };
const palm = (x: number, z: number, angle: number): Goal => ({ on: floor, x, z, points: heading(angle) });

export const motion: Motion = {
  props: [mat({ at: [-16, 0], width: 100 })],
  keys: [
    { name: 'all fours', base: allFours({ x: 13, hands: 58 }), place: { hand: { ...palm(20, 60, 0), slides: true } } },
    {
      name: 'on the heels',
      seconds: 1.6,
      effort: 0.2,
      pose: { ...folded, neckFlex: -12, elbow: 6 },
      place: { hand: { ...palm(20, 68, 0), slides: true } },
    },
    {
      name: 'right hand across',
      seconds: 0.7,
      pose: { ...folded, lowerSide: -5, upperSide: -6 },
      place: { handR: palm(-52, 55, -30) },
    },
    {
      name: 'left hand across',
      seconds: 0.9,
      pose: { ...folded, lowerSide: -12, upperSide: -14, elbowL: 5 },
      place: { handL: palm(-24, 70, -28) },
    },
    {
      name: 'head dropped',
      seconds: 1.3,
      pose: { ...folded, lean: 58, upperFlex: 14, lowerSide: -13, upperSide: -16, neckFlex: 18, elbowL: 4 },
    },
  ],
  view: { around: 56, above: 48 },
};
