import { standing, wall, type Motion } from '../../motion';

const support = wall({ side: 'behind', distance: 12, width: 160 });
const onWall = { on: support.face, slides: true };

export const motion: Motion = {
  props: [support],
  always: {
    pose: { knee: 22, lean: -3, lowerFlex: 2, chinTuck: 8, wrist: 0 },
    place: { pelvis: onWall, upperBack: onWall, head: onWall, wrist: { ...onWall, faces: 'forward' } },
    hands: 'prayer',
  },
  keys: [
    {
      name: 'W',
      base: standing({ x: 13, z: 20 }),
      effort: 1,
      pause: 0.3,
      pose: { armRaise: 58, armPlane: -14, elbow: 112, shoulderForward: -12 },
    },
    {
      name: 'elbows level',
      through: true,
      seconds: 1,
      effort: 0.8,
      pose: { armRaise: 98, armPlane: -10, elbow: 76, shoulderForward: -10 },
    },
    {
      name: 'Y',
      seconds: 1.1,
      effort: 0.7,
      pause: 0.3,
      pose: { armRaise: 143, armPlane: -10, elbow: 14, shoulderForward: -6 },
    },
  ],
  view: { around: 32, above: 6 },
};
