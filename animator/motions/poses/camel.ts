import { kneeling, skinOf, type Motion, type Places } from '../../motion';

const handsOnPelvis: Places = { hand: { on: skinOf('pelvis', [1, 0, -0.9], 4) } };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 74, above: 8 },
  always: { pose: { ankle: -64, ankleSide: 0, shinTurn: 0 }, place: { pelvis: { z: 0 } } },
  keys: [
    {
      name: 'kneeling',
      base: kneeling(),
      pose: { lean: 0, lowerFlex: 0, armRaise: 45, armPlane: -65, elbow: 80, pronate: 50, shoulderForward: -14 },
      place: handsOnPelvis,
    },
    {
      name: 'chest lifted',
      seconds: 2,
      pose: { lean: -12, lowerFlex: -16, upperFlex: -24, neckFlex: 14, shoulderForward: -20, pronate: 70 },
    },
    {
      name: 'reaching down',
      through: true,
      seconds: 1.1,
      pose: { lean: -17, lowerFlex: -24, upperFlex: -26 },
      place: { hand: { x: 20, y: 28, z: -32, faces: [-0.7, -0.4, 0.6] } },
    },
    {
      name: 'hands on heels',
      seconds: 1.1,
      pose: { lean: -22, lowerFlex: -30, upperFlex: -28, neckFlex: 14, elbow: 5, pronate: 40, shoulderForward: -22 },
      place: { hand: { on: skinOf('heel', [0.1, -1, 0]), points: [0.15, -0.45, -0.9] } },
    },
    { name: 'camel', seconds: 1.3, pose: { lowerFlex: -30, upperFlex: -32, neckFlex: -14, elbow: 4 } },
  ],
};
