import { floor, kneeling, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  always: { hands: 'interlaced', place: { hand: { points: [-0.45, 0, 1], thumb: 'up' } } },
  keys: [
    {
      name: 'forearms down',
      base: {
        ...kneeling({ x: 8, z: 8, tucked: true }),
        pose: { y: 50, lean: 105, hipFlex: 105, knee: 105, armRaise: 105, armPlane: 85, elbow: 90 },
      },
      place: { elbow: { on: floor, x: 18, z: 38 }, wrist: { on: floor, x: 6.5 } },
    },
    {
      name: 'crown down',
      seconds: 1.6,
      pause: 0.3,
      pose: { lowerFlex: 22, upperFlex: 14 },
      place: { head: { on: floor, z: 55, points: [0, -1, 0.35] } },
    },
    {
      name: 'legs straight',
      seconds: 1.6,
      pose: { knee: 4, lowerFlex: 18, upperFlex: 8 },
      place: { knee: 'free', head: { points: 'down' } },
    },
    {
      name: 'left foot in',
      seconds: 0.8,
      place: { ballL: { on: floor, x: 8, z: -14 } },
      pose: { lowerFlex: 16, upperFlex: 6 },
    },
    {
      name: 'right foot in',
      seconds: 0.8,
      pause: 0.3,
      pose: { knee: 8, lowerFlex: 16, upperFlex: 4 },
      place: { ballR: { on: floor, x: -8, z: -14 }, head: { points: 'down' } },
    },
    {
      name: 'tucked',
      seconds: 2,
      pause: 0.5,
      pose: { hipFlex: 125, knee: 140, ankle: -40, lowerFlex: 12, upperFlex: 2, hipOut: -1 },
      place: { ball: 'free', head: { points: 'down' } },
    },
    {
      name: 'knees up',
      through: true,
      seconds: 1.6,
      pose: { hipFlex: 40, knee: 95, lowerFlex: 2, upperFlex: 0, lean: 181 },
    },
    {
      name: 'headstand',
      seconds: 1.4,
      pose: { hipFlex: 0, knee: 0, lowerFlex: 0, hipOut: -2.5 },
      place: { head: { points: 'down' } },
    },
  ],
};
