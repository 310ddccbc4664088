import { skinOf, standing, wall, type Motion } from '../../motion';
import { weightOnRightFoot } from '../shared/standing-stretches';

const support = wall({ side: 'front', distance: 58 });

export const motion: Motion = {
  props: [support],
  always: { pose: { turn: 0, tilt: 0, roll: 0, kneeR: 5 } },
  keys: [
    {
      name: 'hand on the wall',
      base: standing({ x: 9, toesOut: 2 }),
      pose: { lean: 0, pronateR: 165 },
      place: { handR: { on: support.face, x: -26, y: 140, points: [-0.25, 1, 0] }, pelvis: { x: 0, z: 3 } },
    },
    { ...weightOnRightFoot(), through: false },
    {
      name: 'heel rising',
      through: true,
      seconds: 0.9,
      pose: { lean: 6, hipFlexL: 20, hipOutL: 3, hipTurnL: 0, kneeL: 100, ankleL: -12, armRaiseL: 30, armPlaneL: -42 },
      place: { footL: 'free', pelvis: { x: -7, z: 3 } },
    },
    {
      name: 'holding the foot',
      seconds: 0.9,
      pose: {
        ...{ lean: 5, elbowL: 12, shoulderForwardL: -10 },
        ...{ hipFlexL: 16, hipOutL: 4, hipTurnL: -4, kneeL: 142, ankleL: -45, ankleSideL: -5 },
      },
      place: { handL: { on: skinOf('instepL', [1, 0.8, 0], -3) }, pelvis: { x: -7, z: 3 } },
      hands: { L: 'relaxed' },
    },
    {
      name: 'heel drawn in',
      seconds: 1.5,
      pose: {
        ...{ lean: -2, lowerFlex: 0, upperFlex: 0, neckSide: 0, elbowL: 48, shoulderForwardL: -18 },
        ...{ hipFlexL: -7, hipOutL: 0, hipTurnL: -6, kneeL: 156, ankleL: -55, ankleSideL: -5 },
      },
      place: { pelvis: { x: -7, z: 5 }, head: { x: -7, z: 6 }, ankleL: { z: -14 }, kneeL: { z: 3 } },
    },
  ],
  view: { around: 88, above: 6 },
};
