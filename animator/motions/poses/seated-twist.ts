import { floor, skinOf, type Motion } from '../../motion';
import { rightLegFolded } from '../shared/crossed-legs';

export const motion: Motion = {
  lit: { obliques: 'both', 'lower-back': 'both', 'upper-back': 'both' },
  always: { pose: { tilt: 0 } },
  keys: [
    {
      name: 'right leg folded',
      base: rightLegFolded(13, 58),
      pose: { lean: -22, lowerFlex: 12, neckFlex: 8, shrug: -9, elbow: 8 },
      place: {
        handL: { on: floor, x: 16, z: -27, points: [0.8, 0, -1] },
        handR: { on: floor, x: -27, z: -6, points: [-0.5, 0, 1] },
      },
    },
    {
      name: 'foot lifted',
      through: true,
      seconds: 0.8,
      pose: { lean: -20, lowerFlex: 13, ankleL: -28 },
      place: { footL: { x: -1, y: 19, z: 60 }, chest: { x: 0 } },
    },
    {
      name: 'foot planted',
      seconds: 0.8,
      pose: { lean: -17, lowerFlex: 12 },
      place: { footL: { on: floor, x: -19, z: 46, points: [-0.15, 0, 1] }, kneeL: { x: -6 }, chest: { x: 0 } },
    },
    {
      name: 'turning',
      through: true,
      seconds: 1.4,
      pose: {
        lean: -13,
        lowerTwist: 8,
        upperTwist: 28,
        neckTwist: 12,
        armRaiseR: 92,
        armPlaneR: 62,
        armTurnR: 10,
        elbowL: 12,
        elbowR: 70,
        pronateR: 90,
      },
      place: { handL: { on: floor, x: 15, z: -39, points: [0.5, 0, -1] }, handR: 'free', kneeL: { x: -9 } },
      hands: { R: 'prayer' },
    },
    {
      name: 'seated twist',
      seconds: 1.6,
      pose: {
        lean: -11,
        lowerFlex: 9,
        lowerTwist: 13,
        upperTwist: 45,
        neckFlex: 3,
        neckSide: -6,
        neckTwist: 58,
        shrugR: 0,
        elbowL: 8,
        elbowR: 100,
        wristR: 0,
      },
      place: {
        elbowR: { on: skinOf('kneeL', 'out', -3) },
      },
    },
  ],
  view: { around: 62, above: 12 },
};
