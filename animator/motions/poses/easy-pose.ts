import { crossLegged, floor, sittingOnFloor, type Motion } from '../../motion';

const leaningBack = { lean: -24, lowerFlex: 12, neckFlex: 12, tilt: 0, roll: 0 };
const handsOverThighs = { armRaise: 28, armPlane: -40, armTurn: 5, elbow: 112, pronate: 140, wrist: -10 };

export const motion: Motion = {
  keys: [
    {
      name: 'sitting',
      base: sittingOnFloor({ kneesBent: true }),
      pose: { ...leaningBack, armRaise: 12, armPlane: -30, elbow: 8, shrug: -6 },
      place: {
        hand: { on: floor, x: 26, z: -13, points: [0.5, 0, 1] },
        footL: { on: floor, x: 15, z: 58, points: 'forward' },
      },
    },
    {
      name: 'right heel back',
      through: true,
      seconds: 0.8,
      pose: { ...leaningBack, hipFlexR: 104, hipOutR: 25, hipTurnR: 34, kneeR: 130, ankleR: -22, ankleSideR: -8 },
      place: { footR: 'free' },
    },
    {
      name: 'right foot in',
      seconds: 0.7,
      pose: { ...leaningBack, hipFlexR: 83, hipOutR: 33, hipTurnR: 68, kneeR: 143, ankleR: -42, ankleSideR: -12 },
      place: { instepR: { on: floor } },
    },
    {
      name: 'shins crossed',
      seconds: 1.2,
      pose: { ...leaningBack, hipFlexL: 83, hipOutL: 33, hipTurnL: 65, kneeL: 126, ankleL: -42, ankleSideL: -12 },
      place: { instepL: { on: floor } },
    },
    {
      name: 'hands forward',
      through: true,
      seconds: 0.9,
      pose: { lean: -8, lowerFlex: 6, neckFlex: 6, hipFlex: 99, ...handsOverThighs },
      place: { hand: 'free' },
    },
    { name: 'easy pose', seconds: 0.9, base: crossLegged(), pose: { lean: -2, lowerFlex: 2, tilt: 0 } },
  ],
  view: { around: 55, above: 30 },
};
