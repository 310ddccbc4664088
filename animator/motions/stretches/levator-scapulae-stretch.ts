import { sittingOn, skinOf, type Motion } from '../../motion';
import { seat, createSeatEdgeGrip, sittingTall, tallBack } from '../shared/chair-stretches';

const turned = { neckTwist: -42, shrugL: -4 };

export const motion: Motion = {
  props: [seat],
  always: { pose: tallBack },
  keys: [
    { ...sittingTall, base: sittingOn({ ...seat, hip: [0, seat.hip[1], 5] }) },
    {
      name: 'hands lifting',
      through: true,
      seconds: 0.7,
      effort: 0,
      pose: { armRaiseR: 45, armPlaneR: 65, armTurnR: 0, elbowR: 95, pronateR: 110, pronateL: 110, wrist: 0 },
      place: { handR: 'free', handL: 'free', wristL: { x: 29, y: 67, z: 22 } },
    },
    {
      name: 'head turned',
      through: true,
      seconds: 0.8,
      effort: 0.1,
      pose: { ...turned, neckFlex: 8, armRaiseR: 125, armPlaneR: 55, armTurnR: 15, elbowR: 96, pronateR: 70 },
      place: { fistL: { x: 30, y: 45, z: -7, faces: 'in', thumb: 'forward' } },
      hands: { L: 'clasp' },
    },
    {
      name: 'hand on the head',
      seconds: 0.9,
      effort: 0.4,
      pose: turned,
      place: {
        head: { faces: [-0.7, -0.35, 0.7] },
        handL: createSeatEdgeGrip(-9),
        handR: { on: skinOf('head', [0, 1, -0.6]), points: [0.7, -0.2, -0.7] },
      },
      hands: { L: 'clasp', R: 'cup' },
    },
    {
      name: 'nose to the armpit',
      seconds: 1.6,
      effort: 1,
      pose: { lowerSide: -3, upperSide: -3, shrugL: -7, elbowL: 8 },
      place: { head: { faces: [-0.52, -0.68, 0.52], points: [-0.48, 0.73, 0.48] } },
    },
  ],
  view: { around: 52, above: 16, focus: ['head', 'handL', 'handR', 'forearmR'] },
};
