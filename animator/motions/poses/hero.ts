import { block, floor, kneeling, skinOf, type Goal, type Motion } from '../../motion';

const seat = block({ stand: 'low', at: [0, -42], turn: 90 });
const onTheThigh: Goal = { on: skinOf('thigh', [1, 0, 0.9], 1), points: [-0.1, -0.5, 1] };

export const motion: Motion = {
  props: [seat],
  keys: [
    {
      name: 'kneeling',
      base: kneeling({ x: 7.5 }),
      pose: { hipTurn: -18, hipFlex: 2, armRaise: 14, elbow: 30, pronate: 150 },
      place: { instep: { on: floor, x: 23 }, hand: { rides: 'thigh', x: 9, y: 15, z: 9 } },
    },
    {
      name: 'sitting back',
      through: true,
      seconds: 1.4,
      pose: { lean: 30, lowerFlex: 6, knee: 132 },
      place: { hand: { rides: 'thigh', x: 8, y: 8, z: 10 } },
    },
    {
      name: 'on the block',
      seconds: 1.2,
      pose: { lean: 12, lowerFlex: 6, pronate: 160 },
      place: { pelvis: { on: seat.top }, hand: onTheThigh },
    },
    { name: 'hero', seconds: 1.2, pose: { lean: 3, lowerFlex: -1, upperFlex: -2 }, place: { hand: onTheThigh } },
  ],
  view: { around: 72, above: 14 },
};
