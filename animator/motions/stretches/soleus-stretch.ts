import { floor, wall, type Motion } from '../../motion';
import { facingWall, weightOnRightFoot } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 45 });

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, upperFlex: 0 } },
  keys: [
    { name: 'hands on the wall', base: facingWall(support, { height: 136 }), pose: { lean: 0, knee: 3 } },
    weightOnRightFoot(),
    {
      name: 'short step back',
      seconds: 1.1,
      pose: { lean: 6, kneeL: 6, kneeR: 12 },
      place: { footL: { on: floor, x: 11, z: -32, points: 'forward' }, pelvis: { x: 0, z: -14 } },
    },
    {
      name: 'knees bent',
      seconds: 1.7,
      pose: { lean: 11, knee: 47, neckFlex: -6 },
      place: { pelvis: { x: 0, z: -20 } },
    },
  ],
  view: { around: 98, above: 6 },
};
