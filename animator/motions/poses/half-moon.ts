import { block, floor, skinOf, type Motion } from '../../motion';
import { footTurnedOut } from '../shared/wide-stance';

const support = block({ at: [86, -10], turn: 90 });

export const motion: Motion = {
  props: [support],
  lit: { abductors: 'both', obliques: 'both' },
  view: { around: 8, above: 16 },
  keys: [
    { name: 'arms level', base: footTurnedOut(76), pose: { knee: 3 } },
    {
      name: 'hand on block',
      through: true,
      seconds: 1.8,
      pose: {
        ...{ turn: 0, lean: 0, tilt: 68, roll: 45, lowerSide: 8, lowerFlex: 6, kneeL: 58, kneeR: 4, neckTwist: 40 },
        ...{ elbowL: 10, armRaiseR: 42, armPlaneR: -25 },
      },
      place: {
        handL: { on: support.top, x: 88, z: -10, points: 'left' },
        handR: { on: skinOf('pelvis', [-1, 0, 0.25], 8) },
        ballR: { on: floor },
        pelvis: { x: 7 },
      },
    },
    {
      name: 'leg lifting',
      through: true,
      seconds: 1.2,
      pose: { turn: 0, lean: 0, roll: 38, kneeL: 28, hipFlexR: 8, hipOutR: -8, kneeR: 3, elbowL: 10, ankleSideR: 0 },
      place: { ballR: 'free', pelvis: { x: 27 } },
    },
    {
      name: 'open',
      seconds: 1.65,
      pose: {
        ...{ turn: 0, lean: 0, roll: 24, lowerSide: 5, lowerFlex: 0, lowerTwist: -6, upperTwist: -18, neckTwist: 0 },
        ...{ knee: 3, hipTurnR: 15, ankleR: 5, ankleSideR: 0, elbowL: 10 },
        ...{ armRaiseR: 85, armPlaneR: 0, armTurnR: 30, elbowR: 3, pronateR: 32 },
      },
      place: { pelvis: { x: 31 }, thighR: { points: 'right' }, armR: { points: 'up' }, handR: 'free' },
      hands: { R: 'prayer' },
    },
  ],
};
