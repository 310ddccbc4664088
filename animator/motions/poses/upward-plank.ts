import { floor, sittingOnFloor, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  view: { around: 80, above: 10 },
  always: { pose: { knee: 1, hipOut: -2, hipTurn: 0 } },
  keys: [
    {
      name: 'sitting',
      base: { pose: sittingOnFloor().pose },
      pose: { lean: -32, lowerFlex: 8, neckFlex: 14, armRaise: 38, armPlane: -75, elbow: 18, shoulderForward: -10 },
      place: {
        hand: { on: floor, x: 22, z: -33, points: 'forward' },
        pelvis: { on: floor, x: 0, z: 0 },
        heel: { on: floor },
      },
    },
    {
      name: 'upward plank',
      seconds: 3,
      pose: { hipFlex: 0, lowerFlex: -3, upperFlex: -8, neckFlex: -8, elbow: 4, shoulderForward: -18, ankle: -58 },
      place: { pelvis: 'free' },
    },
  ],
};
