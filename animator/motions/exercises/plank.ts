import { floor, type Motion } from '../../motion';

const line = { lowerFlex: 2, upperFlex: 2, hipFlex: 2, knee: 2 };

export const motion: Motion = {
  mat: true,
  always: { pose: { neckFlex: -4, shoulderForward: 10, shrug: 0, hipTurn: 0 } },
  keys: [
    {
      name: 'knees down',
      base: {
        pose: {
          y: 28,
          lean: 80,
          hipFlex: 24,
          knee: 45,
          ankle: 10,
          toes: 70,
          armRaise: 82,
          armPlane: 90,
          armTurn: 0,
          elbow: 88,
          pronate: 170,
        },
        place: {
          elbow: { on: floor, x: 18, z: 50 },
          hand: { on: floor, x: 15, points: 'forward' },
          knee: { on: floor },
          ball: { on: floor, x: 9, z: -81, points: 'forward' },
        },
      },
      pose: { lowerFlex: 2, upperFlex: 2 },
      place: { shoulder: { z: 46 } },
    },
    { name: 'one line', seconds: 0.9, effort: 1, pose: line, place: { knee: 'free' } },
    { name: 'breathing in', seconds: 1, pause: 2.2, effort: 1, pose: line, breath: { chest: 0.6 } },
  ],
  view: { around: 74, above: -6, focus: ['head', 'pelvis', 'handL'] },
  formView: { around: 92, above: 10 },
};
