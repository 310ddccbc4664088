import { skinOf, standing, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 94, above: 16 },
  always: { pose: { hipTurn: 0, shinTurn: 0 } },
  keys: [
    { name: 'standing', base: standing({ x: 10, toesOut: 0 }) },
    {
      name: 'hinging',
      through: true,
      seconds: 1.4,
      pose: { lean: 55, lowerFlex: 4, knee: 10, armRaise: 42, armPlane: 80, elbow: 20, pronate: 115 },
    },
    {
      name: 'hands on shins',
      seconds: 1.4,
      pose: { lean: 84, lowerFlex: 14, upperFlex: 12, neckFlex: 8, knee: 12, pronate: 115 },
      place: { hand: { on: skinOf('shin', [1, 0, 0.7], -7) }, pelvis: { z: -13 } },
    },
    {
      name: 'flat back',
      seconds: 1.4,
      pose: { lowerFlex: 2, upperFlex: -4, neckFlex: -4, knee: 10, elbow: 4, shoulderForward: 8 },
    },
  ],
};
