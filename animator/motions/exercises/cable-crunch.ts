import { cableTower, kneeling, mat, type Motion } from '../../motion';
import { straightWrists, upperBody } from '../shared/pulls';

const tower = cableTower({ attachment: 'rope', from: [0, 70] });

export const motion: Motion = {
  props: [tower, mat({ length: 120, at: [0, -12] })],
  braced: true,
  always: {
    pose: { ...straightWrists, armRaise: 70, armPlane: 88, neckFlex: 14 },
    place: { hand: { grip: tower.handle, rides: 'head', x: 15, y: 3, z: 8 }, pelvis: { z: -7 } },
  },
  keys: [
    {
      name: 'back long',
      base: kneeling(),
      pose: { lean: 48, lowerFlex: -2, upperFlex: 0, pronate: 135, wristSide: -30 },
    },
    { name: 'curled down', pause: 0.3, pose: { lean: 48, lowerFlex: 36, upperFlex: 32, pronate: 112, wristSide: 0 } },
  ],
  view: { around: 64, above: -9, focus: upperBody },
  formView: { around: 96, above: 4 },
};
