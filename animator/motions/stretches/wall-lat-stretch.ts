import { floor, wall, type Motion } from '../../motion';
import { facingWall, weightOnRightFoot } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 108 });
const steppedBack = { on: floor, z: 0, points: 'forward' } as const;

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, tilt: 0, lowerFlex: 0 } },
  keys: [
    { name: 'palms on the wall', base: facingWall(support, { height: 122, z: 56 }), pose: { lean: 2, knee: 3 } },
    { ...weightOnRightFoot(56), seconds: 0.5 },
    {
      name: 'one foot back',
      seconds: 1.2,
      pose: { lean: 36, kneeL: 10 },
      place: { footL: { ...steppedBack, x: 11 }, pelvis: { x: 3, z: 20 } },
    },
    {
      name: 'both feet back',
      seconds: 1.2,
      pose: { lean: 66, knee: 10, elbow: 10 },
      place: { footR: { ...steppedBack, x: -11 }, pelvis: { x: 0 } },
    },
    { name: 'chest sunk', seconds: 1.4, pose: { lean: 82, upperFlex: -7, neckFlex: 6, knee: 10, elbow: 4 } },
  ],
  view: { around: 105, above: 16 },
};
