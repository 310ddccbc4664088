import { standing, type Motion } from '../../motion';

export const motion: Motion = {
  always: { pose: { turn: 0, tilt: 0, roll: 0, upperTwist: 0, upperSide: 0 } },
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'folding',
      through: true,
      seconds: 1.3,
      pose: { knee: 24, lean: 38, lowerFlex: 14, upperFlex: 8, neckFlex: 8 },
      place: { pelvis: { x: 0, z: -12 }, arm: { points: [0.08, -1, 0.1] } },
    },
    {
      name: 'arms folding',
      through: true,
      seconds: 1,
      pose: {
        ...{ knee: 28, lean: 66, lowerFlex: 34, upperFlex: 18, neckFlex: 10 },
        ...{ armRaise: 125, armPlane: 82, armTurnL: -60, armTurnR: -95, pronateR: 20, elbow: 60 },
      },
      place: { pelvis: { x: 0, z: -15 } },
    },
    {
      name: 'hanging',
      seconds: 1.7,
      pose: { knee: 28, lean: 86, lowerFlex: 44, upperFlex: 24, neckFlex: 14 },
      place: {
        pelvis: { x: 0, z: -14 },
        arm: { points: [-0.1, -1, 0.05] },
        handL: { from: 'elbowR', x: 1, y: 4, z: 5.5, faces: 'back' },
        handR: { from: 'elbowL', x: 0, y: -4.5, z: -2, faces: [0, 1, 0.2] },
      },
      hands: 'clasp',
    },
  ],
  view: { around: 70, above: 12 },
};
