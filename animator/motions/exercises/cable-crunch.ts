import { cableTower, kneeling, mat, type Motion } from '../../motion';
import { straightWrists, upperBody } from '../shared/pulls';

const tower = cableTower({ attachment: 'rope', from: [0, 70] });

export const motion: Motion = {
  props: [tower, mat({ length: 120, at: [0, -12] })],
  braced: true,
  always: {
    pose: { ...straightWrists, pronate: 90, armRaise: 72, armPlane: 88, neckFlex: 10 },
    place: { hand: { grip: tower.handle, rides: 'head', x: 13, y: -2, z: 8 }, pelvis: { z: -4 } },
  },
  keys: [
    { name: 'back long', base: kneeling(), pose: { lean: 24, lowerFlex: -2, upperFlex: 0, elbow: 130 } },
    { name: 'curled down', pause: 0.3, pose: { lean: 25, lowerFlex: 40, upperFlex: 34 } },
  ],
  view: { around: 64, above: -9, focus: upperBody },
  formView: { around: 108, above: 8 },
};
