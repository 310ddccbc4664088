import { floor, mat, skinOf, type Motion } from '../../motion';
import { lyingLong } from '../shared/floor-stretches';

const armOut = { armRaiseL: 86, armPlaneL: -12, armTurnL: 70, elbowL: 4, pronateL: 75 };
const crossed = {
  turn: 0,
  roll: -58,
  lowerTwist: 13,
  upperTwist: 44,
  hipFlexL: 84,
  hipOutL: -28,
  hipTurnL: 20,
  kneeL: 92,
  hipOutR: 0,
  hipFlexR: -3,
};

export const motion: Motion = {
  props: [mat({ at: [0, 6] })],
  always: { pose: { kneeR: 4 } },
  keys: [
    {
      ...lyingLong,
      pose: armOut,
      place: { wristL: { on: floor, slides: true }, pelvis: { on: floor, slides: true, x: 0, z: 0 } },
    },
    {
      name: 'knee up',
      seconds: 1.3,
      through: true,
      pose: { hipFlexL: 92, hipOutL: -6, hipTurnL: 0, kneeL: 95, pronateR: 130 },
      place: { heelL: 'free', handR: { x: -2, y: 58, z: -20 } },
    },
    {
      name: 'hand on the knee',
      through: true,
      seconds: 0.9,
      pose: { turn: 0, roll: -26, lowerTwist: 7, upperTwist: 19, hipFlexL: 98, hipOutL: -22, kneeL: 95 },
      place: { handR: { on: skinOf('thighL', [1, 0, 0.7], 13) } },
    },
    { name: 'knee across', seconds: 1.4, pose: { ...crossed, neckTwist: 6 } },
    { name: 'head turned', seconds: 1, pose: { ...crossed, neckTwist: 60, shoulderForwardL: -12 } },
  ],
  view: { around: 64, above: 54 },
};
