import { floor, mat, skinOf, type Motion } from '../../motion';

export const motion: Motion = {
  props: [mat({ at: [12, 15], turn: 90 })],
  lit: { obliques: 'R', abductors: 'R', 'side-shoulder': 'R' },
  always: {
    pose: { turn: 0, lean: 0, roll: 0, hipFlex: 0, hipTurn: 0, knee: 2, ankle: 0, shrugR: -2 },
    place: {
      handL: { on: skinOf('pelvis', [1, 0, 0.25], 8) },
      elbowL: { rides: 'pelvis', z: -11 },
      ankleL: { from: 'ankleR', y: 9, z: 0 },
    },
  },
  keys: [
    {
      name: 'hip down',
      base: {
        pose: {
          y: 18,
          tilt: -76,
          hipOutR: -16,
          hipOutL: 10,
          armRaiseR: 55,
          armPlaneR: 0,
          armTurnR: 0,
          elbowR: 90,
          pronateR: 170,
          armRaiseL: 40,
          armPlaneL: -20,
          armTurnL: -60,
          elbowL: 100,
          pronateL: 140,
        },
        place: {
          thighR: { on: floor, z: 0 },
          elbowR: { on: floor, x: -50, z: 0 },
          handR: { on: floor, x: -48, points: 'forward' },
          instepR: { on: floor, x: 88, z: 10 },
        },
      },
      pose: { lowerSide: 16, upperSide: 12, neckSide: 0 },
    },
    {
      name: 'one line',
      seconds: 1.2,
      pause: 3.3,
      pose: { tilt: -73, lowerSide: 0, upperSide: 0, neckSide: 0, hipOut: -3 },
      place: { thighR: 'free' },
    },
  ],
  view: { around: -30, above: 2 },
  formView: { around: 5, above: 14 },
};
