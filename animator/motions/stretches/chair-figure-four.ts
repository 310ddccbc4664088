import { sittingOn, skinOf, type Motion } from '../../motion';
import { seat, sittingTall, tallBack } from '../shared/chair-stretches';

const crossed = { hipFlexL: 108, hipOutL: 28, hipTurnL: 72, kneeL: 102, ankleL: 24 };

export const motion: Motion = {
  props: [seat],
  always: { place: { kneeR: { x: -11 } } },
  keys: [
    { ...sittingTall, base: sittingOn(seat, { feet: [11, 44] }) },
    {
      name: 'foot lifted',
      through: true,
      seconds: 0.9,
      effort: 0.1,
      pose: { ...tallBack, lean: -5, hipFlexL: 120, hipOutL: 24, hipTurnL: 42, kneeL: 102 },
      place: { footL: 'free', hand: 'free', wristL: { x: 30, y: 86, z: 22 }, wristR: { x: -19, y: 80, z: 22 } },
    },
    {
      name: 'over the knee',
      through: true,
      seconds: 0.5,
      effort: 0.2,
      pose: { ...tallBack, lean: -5, hipTurnL: 70, ankleL: 18 },
      place: { ankleL: { x: -7, y: 68, z: 47 }, wristL: { x: 31, y: 86, z: 24 }, wristR: { x: -17, y: 82, z: 24 } },
    },
    {
      name: 'ankle on the thigh',
      seconds: 0.8,
      effort: 0.4,
      pose: { ...tallBack, ...crossed, lean: 3 },
      place: {
        ankleL: { on: skinOf('thighR', 'forward', 13) },
        handL: { on: skinOf('kneeL', [-1, 0, 0.4]) },
        handR: { on: skinOf('ankleL', [-1, 0, 0]) },
      },
    },
    {
      name: 'tipped forward',
      seconds: 1.7,
      effort: 1,
      pose: { ...tallBack, lean: 21, lowerFlex: 3, neckFlex: -4, ankleL: 24 },
    },
  ],
  view: { around: 78, above: 22 },
};
