import { floor, wall, type Motion } from '../../motion';
import { facingWall, weightOnRightFoot } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 56 });

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, upperFlex: 0 } },
  keys: [
    { name: 'hands on the wall', base: facingWall(support, { height: 141 }), pose: { lean: 0, knee: 3 } },
    weightOnRightFoot(),
    {
      name: 'long step back',
      seconds: 1.3,
      pose: { lean: 13, kneeL: 3, kneeR: 32, neckFlex: -6 },
      place: { footL: { on: floor, x: 11, z: -58, points: 'forward' }, pelvis: { x: 0, z: -23 } },
    },
    {
      name: 'leaning in',
      seconds: 1.7,
      pose: { lean: 22, kneeL: 1, kneeR: 52, neckFlex: -8 },
      place: { pelvis: { x: 0, z: -15 } },
    },
  ],
  view: { around: 100, above: 6 },
};
