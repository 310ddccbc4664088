import { floor, sittingOnFloor, skinOf, type Goal, type Motion, type Places } from '../../motion';

const lookingDown = { lean: 0, lowerFlex: 14, upperFlex: 8, neckFlex: 16 };
const leaningForward = { lean: 12, lowerFlex: 20, upperFlex: 10, neckFlex: 0 };
const rightUp = { hipOutR: 29, hipTurnR: 109, kneeR: 150, ankleR: -50, ankleSideR: -24, shinTurnR: 5 };
const bothUp = {
  ...rightUp,
  hipOutR: 32,
  hipOutL: 32,
  hipTurnL: 104,
  kneeL: 142,
  ankleL: -56,
  ankleSideL: 18,
  shinTurnL: 16,
};
const down: Goal = { on: floor, slides: true };
const chestCentred: Goal = { from: 'pelvis', x: 0 };

// The outer side of a turned-out leg faces down, so these contacts put the palms under the foot and the lower shin.
const underRightFoot: Places = {
  handL: { on: skinOf('instepR', [-1, 0.9, 0]) },
  handR: { on: skinOf('shinR', [-1, 0, 1], 13) },
  chest: chestCentred,
};
const underLeftFoot: Places = {
  handR: { on: skinOf('instepL', [1, 0.9, 0]) },
  handL: { on: skinOf('shinL', [1, 0, 1], 13) },
  chest: chestCentred,
};
const cradlingRight = { wrist: 50, pronateL: 35, pronateR: 50, armTurnL: -35, armTurnR: -75 };
const cradlingLeft = { wrist: 50, pronateR: 35, pronateL: 50, armTurnR: -35, armTurnL: -75 };
const leftLegForward = { hipOutL: 32, kneeL: 60 };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  lit: 'both',
  always: { pose: { ...lookingDown, turn: 0, tilt: 0, roll: 0, lowerSide: 0, upperSide: 0 } },
  keys: [
    {
      name: 'right foot cradled',
      base: sittingOnFloor(),
      pose: {
        ...{ ...leaningForward, ...cradlingRight, armRaise: 60, armPlane: 65, armTurnL: -50, elbow: 60 },
        ...{ ...leftLegForward, hipFlex: 100, hipTurnL: 84, ankle: -35, ankleSide: 0, shinTurn: 0 },
        ...{ hipOutR: 38, hipTurnR: 100, kneeR: 124 },
      },
      place: { ...underRightFoot, heel: 'free', ankleR: { y: 11 }, thighL: down, instepL: down },
      hands: 'clasp',
    },
    {
      name: 'right foot lifted',
      through: true,
      seconds: 1,
      pose: { ...cradlingRight, ...leftLegForward, hipFlexR: 92, hipOutR: 34, hipTurnR: 108, kneeR: 136, ankleR: -45 },
      place: underRightFoot,
    },
    {
      name: 'half lotus',
      seconds: 0.9,
      pose: { ...cradlingRight, ...leftLegForward, ...rightUp },
      place: { ...underRightFoot, thigh: down, ankleR: { y: 17, z: 18 } },
    },
    {
      name: 'right foot released',
      through: true,
      seconds: 0.7,
      pose: { ...rightUp, hipOutL: 33, kneeL: 76, pronate: 40, wrist: 20 },
      place: { handL: { x: 20, y: 28, z: 40 }, handR: { x: -14, y: 24, z: 44 } },
    },
    {
      name: 'left leg in',
      through: true,
      seconds: 0.8,
      pose: { ...leaningForward, kneeR: 150, hipOutL: 34, kneeL: 112, pronate: 30, wrist: 25 },
      place: { handL: { x: 8, y: 11, z: 54 }, handR: { x: -26, y: 11, z: 64 } },
    },
    {
      name: 'left foot cradled',
      seconds: 0.7,
      pause: 0.2,
      pose: { ...leaningForward, ...cradlingLeft, kneeR: 150, hipOut: 34, kneeL: 112, ankleL: -40, ankleSideL: -10 },
      place: { ...underLeftFoot, instepL: 'free', ankleL: { y: 7 } },
      hands: 'clasp',
    },
    {
      name: 'left foot lifted',
      through: true,
      seconds: 1,
      pose: { ...cradlingLeft, ...bothUp, hipTurnL: 109, kneeL: 118, ankleSideL: 0, shinTurnL: 4 },
      place: underLeftFoot,
    },
    {
      name: 'both feet up',
      seconds: 0.9,
      pose: { ...cradlingLeft, ...bothUp, hipTurnL: 109, ankleSideL: 10, shinTurnL: 8 },
      place: { ...underLeftFoot, ankleL: { y: 20, z: 24 } },
    },
    {
      name: 'lotus',
      seconds: 1.4,
      pose: { ...bothUp, lean: 0, lowerFlex: 0, upperFlex: 0, neckFlex: 1, armTurn: 35, pronate: 20, wrist: -6 },
      place: {
        instepL: { on: skinOf('thighR', [1, 0, -0.35], 1.5) },
        wrist: { on: skinOf('thigh', [-1, 0, 0.2], 10) },
        chest: { from: 'pelvis', x: 0 },
        head: { from: 'pelvis', x: 0 },
      },
      hands: 'pinch',
    },
  ],
  view: { around: -56, above: 34 },
};
