import { landminePress, mirrored, splitStance, type Motion } from '../../motion';
import { at } from '../shared/presses';
import { idleRightArm } from '../shared/shoulder-raises';

const bar = landminePress();

export const motion: Motion = {
  props: [bar],
  lit: { 'front-shoulder': 'L', 'upper-chest': 'L', triceps: 'L', serratus: 'L', obliques: 'both' },
  braced: true,
  always: {
    pose: {
      lean: 7,
      turn: 0,
      tilt: 0,
      lowerFlex: 0,
      upperFlex: 0,
      lowerSide: 0,
      upperSide: 0,
      upperTwist: 0,
      neckFlex: -5,
    },
    place: { handL: { grip: bar.handle, thumb: [0, 1, -1] }, pelvis: { x: 0, z: 0 }, ...idleRightArm },
  },
  keys: [
    { name: 'at the shoulder', base: mirrored(splitStance()), place: { handL: at(bar.start), elbowL: { x: 23 } } },
    { name: 'arm straight', pose: { elbowL: 8, shoulderForwardL: 8 }, place: { handL: at(bar.end) } },
  ],
  view: { around: -35, above: 8 },
  formView: { around: 90, above: 6 },
};
