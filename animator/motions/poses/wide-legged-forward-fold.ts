import { floor, standing, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 58, above: 4 },
  always: { pose: { knee: 3 } },
  keys: [
    { name: 'feet wide', base: standing({ x: 58, toesOut: 0 }), pose: { hipOut: 34, armRaise: 20, armTurn: -12 } },
    {
      name: 'hinging',
      through: true,
      seconds: 1.7,
      pose: { lean: 72, lowerFlex: 4, armRaise: 76, armPlane: 86, pronate: 150, wrist: -25 },
    },
    {
      name: 'palms down',
      through: true,
      seconds: 1.3,
      pose: { lean: 96, lowerFlex: 16, upperFlex: 8, elbow: 8 },
      place: { hand: { on: floor, x: 20, z: 32, points: 'forward' }, pelvis: { z: -12 } },
    },
    {
      name: 'crown sinking',
      seconds: 1.5,
      pose: { lean: 101, lowerFlex: 18, upperFlex: 12, neckFlex: 24, elbow: 35 },
      place: { elbow: { x: 22 }, pelvis: { z: -6 } },
    },
  ],
};
