import { floor, kneeling, type Motion } from '../../motion';

const onTheCrown = { head: { points: [0, -1, 0.12] } } as const;
const step = (x: number) => ({ on: floor, x, z: -12, points: 'forward' }) as const;

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  always: {
    hands: 'interlaced',
    pose: { hipTurn: 0, tilt: 0, roll: 0 },
    place: { hand: { points: [-0.45, 0, 1], thumb: 'up' } },
  },
  keys: [
    {
      name: 'forearms down',
      base: kneeling({ x: 8, z: 14, tucked: true }),
      pose: { lean: 78, lowerFlex: 24, upperFlex: 10, knee: 126, armRaise: 100, armPlane: 88, elbow: 95, pronate: 100 },
      place: { elbow: { on: floor, x: 18, z: 38 }, wrist: { on: floor, x: 6.5 } },
    },
    {
      name: 'crown down',
      seconds: 1.3,
      pause: 0.2,
      pose: { lowerFlex: 28, upperFlex: 28, neckFlex: 18 },
      place: { head: { on: floor, z: 57, points: [0, -1, 0.3] } },
    },
    {
      name: 'legs straight',
      seconds: 1.4,
      pose: { knee: 6, ankle: 12, lowerFlex: 22, upperFlex: 18, neckFlex: 12 },
      place: { knee: 'free', ...onTheCrown },
    },
    {
      name: 'left foot in',
      seconds: 0.8,
      pose: { lowerFlex: 18, upperFlex: 14, neckFlex: 10, kneeR: 4, ankleR: -12 },
      place: { ballL: step(8), ...onTheCrown },
    },
    {
      name: 'right foot in',
      seconds: 0.9,
      pose: { knee: 5, ankle: -8, lowerFlex: 12, upperFlex: 6, neckFlex: 6 },
      place: { ballR: step(-8), ...onTheCrown },
    },
    {
      name: 'left knee tucked',
      seconds: 1.2,
      pose: { lean: 160, hipFlexL: 128, hipOutL: 0, kneeL: 140, ankleL: -40, toesL: 0, kneeR: 5, ankleR: -26 },
      place: { ballL: 'free', ...onTheCrown },
    },
    {
      name: 'tucked',
      seconds: 1.3,
      pause: 0.3,
      pose: {
        lean: 170,
        hipFlex: 128,
        hipOut: -1,
        knee: 138,
        ankle: -40,
        toes: 0,
        lowerFlex: 10,
        upperFlex: 2,
        neckFlex: 0,
      },
      place: { ball: 'free' },
    },
    {
      name: 'knees up',
      through: true,
      seconds: 1.4,
      pose: { lean: 181, hipFlex: 48, knee: 92, lowerFlex: 2, upperFlex: 0 },
    },
    {
      name: 'headstand',
      seconds: 1.3,
      pose: { lean: 180, lowerFlex: 0, neckFlex: 0, hipFlex: 1, hipOut: -2.5, knee: 0 },
    },
  ],
  view: { around: 42, above: 12 },
};
