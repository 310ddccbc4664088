import { type Motion } from '../../motion';
import { cobraLift, longMat, palmsByChest } from '../shared/face-down';

export const motion: Motion = {
  props: [longMat],
  view: { around: 72, above: 6 },
  always: { pose: { hipTurn: 0 } },
  keys: [
    palmsByChest(30),
    { name: 'chest lifting', through: true, seconds: 1.6, pose: cobraLift, place: { chest: 'free', elbow: { x: 24 } } },
    {
      name: 'upward dog',
      seconds: 1.8,
      pose: { lowerFlex: -26, upperFlex: -22, neckFlex: -16, shrug: -10, shoulderForward: -8, elbow: 4, knee: 1 },
      place: { pelvis: 'free', shoulder: { z: 24 }, hip: { y: 23 } },
    },
  ],
};
