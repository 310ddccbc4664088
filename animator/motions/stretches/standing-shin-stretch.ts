import { floor, wall, type Motion } from '../../motion';
import { facingWall, weightOnRightFoot } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 54 });

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, upperFlex: 0 } },
  keys: [
    { name: 'hands on the wall', base: facingWall(support, { height: 138 }), pose: { lean: 0, knee: 3 } },
    { ...weightOnRightFoot(), through: false },
    {
      name: 'foot reaching back',
      through: true,
      seconds: 0.8,
      pose: { lean: 5, hipFlexL: 10, hipTurnL: 0, kneeL: 62, ankleL: -20, kneeR: 8 },
      place: { footL: 'free', pelvis: { x: -7, z: 2 } },
    },
    {
      name: 'tops of the toes down',
      seconds: 0.9,
      pose: { lean: 7, ankleL: -55, toesL: -20, hipTurnL: 0, kneeR: 24 },
      place: { toesL: { on: floor, x: 6, z: -52 }, pelvis: { x: -6, z: -2 } },
    },
    {
      name: 'ankle eased forward',
      seconds: 1.4,
      pose: { lean: 7, ankleL: -68, toesL: -22, hipTurnL: 0, kneeR: 48 },
      place: { pelvis: { x: -6, z: 0 } },
    },
  ],
  view: { around: 88, above: 4 },
};
