import { floor, sittingOnFloor, skinOf, type Goal, type Motion } from '../../motion';

const lookingDown = { lean: 0, lowerFlex: 12, upperFlex: 8, neckFlex: 20 };
const rightUp = { hipOutR: 29, hipTurnR: 109, kneeR: 150, ankleR: -50, ankleSideR: -24, shinTurnR: 5 };
const bothUp = {
  ...rightUp,
  hipOutR: 32,
  hipOutL: 32,
  hipTurnL: 104,
  kneeL: 142,
  ankleL: -42,
  ankleSideL: 18,
  shinTurnL: 16,
};
const down: Goal = { on: floor, slides: true };
const onShin: Goal = { on: skinOf('shin', 'in', 4) };
const onKnee: Goal = { on: skinOf('knee', 'in', -2) };
const underLeftFoot: Goal = { on: skinOf('instepL', [1, 0.3, 0]), points: [0.8, 0.15, 0.6] };
const chestCentred: Goal = { from: 'pelvis', x: 0, z: 7 };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  lit: 'both',
  always: { pose: { ...lookingDown, turn: 0, tilt: 0, roll: 0, lowerSide: 0, upperSide: 0 } },
  keys: [
    {
      name: 'right leg turned out',
      base: sittingOnFloor(),
      pose: { hipFlex: 97, hipOut: 38, hipTurn: 76, kneeR: 138, kneeL: 84, ankle: -35 },
      place: { instep: down, handL: onKnee, handR: onShin },
    },
    {
      name: 'right foot lifted',
      through: true,
      seconds: 1,
      pose: { hipFlexR: 100, hipOutR: 40, hipTurnR: 102, kneeR: 142, ankleR: -45, hipOutL: 38, kneeL: 84 },
      place: { instepR: 'free' },
    },
    { name: 'half lotus', seconds: 0.9, pose: { ...rightUp, hipOutL: 36, kneeL: 86 }, place: { thigh: down } },
    {
      name: 'left leg in',
      seconds: 1,
      pose: { ...rightUp, hipOutL: 34, kneeL: 100 },
      place: { handR: onKnee, handL: onShin },
    },
    {
      name: 'left foot lifted',
      through: true,
      seconds: 0.9,
      pose: { ...rightUp, hipOutL: 32, hipTurnL: 109, kneeL: 116, ankleL: -48, pronateR: 20 },
      place: { instepL: 'free', handR: { x: -38, y: 21, z: 42 } },
    },
    {
      name: 'left foot cradled',
      through: true,
      seconds: 0.7,
      pose: { ...bothUp, hipTurnL: 109, kneeL: 112, ankleSideL: 8, shinTurnL: 4, pronateR: 10 },
      place: { handR: underLeftFoot, chest: chestCentred },
    },
    {
      name: 'both feet up',
      seconds: 0.9,
      pose: { ...bothUp, hipTurnL: 109, kneeL: 138, ankleSideL: 10, shinTurnL: 8, pronateR: 10 },
      place: { handR: underLeftFoot, chest: chestCentred },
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
  view: { around: -12, above: 24 },
};
