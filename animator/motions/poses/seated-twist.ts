import { floor, sittingOnFloor, skinOf, type Motion } from '../../motion';

export const motion: Motion = {
  range: 'advanced',
  keys: [
    {
      name: 'legs crossed',
      base: sittingOnFloor(),
      pose: { lean: -14, lowerFlex: 12, hipTurnR: 70, ankleR: -40 },
      place: {
        kneeR: { on: floor, x: -4, z: 42 },
        instepR: { on: floor, x: 36, z: 6 },
        footL: { on: floor, x: -20, z: 44, points: [-0.15, 0, 1] },
        kneeL: { x: 0, y: 47 },
        handL: { on: floor, x: 28, z: -12, points: 'left' },
        handR: { on: skinOf('kneeL', 'forward', 5) },
      },
    },
    {
      name: 'arm up',
      seconds: 1.5,
      pose: { upperTwist: 20, armRaiseR: 150, armPlaneR: 80, elbowR: 15 },
      place: { handR: 'free', handL: { on: floor, x: 14, z: -26, points: [0.5, 0, -1] } },
    },
    {
      name: 'twist',
      seconds: 2.6,
      pose: { lowerTwist: 16, upperTwist: 48, neckTwist: 55, lowerFlex: 14, elbowR: 105, wristR: 0 },
      place: { elbowR: { on: skinOf('kneeL', 'out', -5) }, forearmR: { points: [0.2, 1, 0.2] } },
      hands: { R: 'prayer' },
    },
  ],
};
