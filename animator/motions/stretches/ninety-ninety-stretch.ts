import { floor, type Motion, type Places } from '../../motion';
import { kneesToLeft, leaningOnHands, wideMat } from '../shared/floor-stretches';

const seat: Places = { pelvis: { on: floor, slides: true, x: 0, z: 0 } };
const rightAngles: Places = {
  ...seat,
  kneeL: { y: 8, z: -6 },
  kneeR: { on: floor, slides: true, x: 0 },
  instepR: { on: floor, slides: true },
};
const facingFrontKnee = {
  turn: 62,
  tilt: 10,
  roll: 0,
  knee: 90,
  ankleL: -10,
  ankleR: -25,
  lowerTwist: 7,
  upperTwist: 16,
};

export const motion: Motion = {
  props: [wideMat(12)],
  keys: [
    { name: 'sitting', base: leaningOnHands, pose: { ankle: -10 } },
    { ...kneesToLeft, through: true, seconds: 1.3, effort: 0.2 },
    {
      name: 'hand coming round',
      through: true,
      seconds: 0.7,
      effort: 0.3,
      pose: {
        turn: 42,
        lean: -16,
        roll: 12,
        lowerTwist: 0,
        upperTwist: 0,
        armRaiseR: 36,
        armPlaneR: 0,
        armTurnR: 0,
        elbowR: 60,
        wristR: -10,
        knee: 92,
      },
      place: { ...seat, handR: 'free', kneeL: { y: 9, z: -3 }, kneeR: { x: 2, y: 11 } },
    },
    {
      name: 'facing the front knee',
      through: true,
      seconds: 0.9,
      effort: 0.4,
      pose: {
        ...facingFrontKnee,
        lean: 4,
        lowerFlex: 6,
        lowerSide: -8,
        neckFlex: 0,
        armRaise: 28,
        armPlane: 60,
        armTurn: -10,
        elbow: 65,
        pronate: 150,
        wrist: -10,
      },
      place: { ...rightAngles, hand: 'free' },
    },
    {
      name: 'leaning over',
      seconds: 1.7,
      pose: { ...facingFrontKnee, lean: 34, lowerFlex: 8, lowerSide: 4, upperFlex: 0, neckFlex: -4 },
      place: {
        ...rightAngles,
        handL: { on: floor, x: 52, z: -28, points: 'left' },
        handR: { on: floor, x: 63, z: 14, points: 'left' },
      },
    },
  ],
  view: { around: -26, above: 28 },
};
