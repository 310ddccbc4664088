import { floor, type Motion } from '../../motion';
import { hangingStrap } from '../shared/hanging-strap';
import { rightLegFolded } from '../shared/crossed-legs';

const behindTheBack = (y: number) => ({ from: 'chest', x: -2, y, z: -18 }) as const;
const elbowUp = { armRaiseR: 174, armPlaneR: 70 };
const bound = { ...elbowUp, armRaiseL: 24, armPlaneL: -55, shoulderForwardL: -6 };

export const motion: Motion = {
  props: [hangingStrap],
  range: 'advanced',
  exit: true,
  lit: { triceps: 'R', lats: 'R', glutes: 'both', abductors: 'both' },
  always: { pose: { lean: -8, lowerFlex: 8, upperFlex: 0, turn: 0, tilt: 0, roll: 0, lowerSide: -5, upperTwist: 0 } },
  keys: [
    {
      name: 'foot over',
      base: rightLegFolded(-20, 44),
      pose: { armRaise: 22, armPlane: -20, armTurn: 10, elbow: 70, pronate: 100 },
      place: { instepL: { on: floor, slides: true, x: -24, z: 52, faces: 'down' }, kneeL: { x: -4 } },
      hands: { R: 'grip' },
    },
    {
      name: 'knees stacked',
      pose: { hipTurnL: 66, ankleL: -45 },
      place: { kneeL: { x: -2, y: 20 }, instepL: { on: floor, slides: true, x: -40, z: 9 } },
    },
    {
      name: 'right arm out',
      through: true,
      seconds: 0.8,
      pose: { armRaiseR: 92, armPlaneR: 15, armTurnR: 45, elbowR: 20 },
    },
    {
      name: 'right arm up',
      through: true,
      seconds: 0.8,
      pose: { armRaiseR: 152, armPlaneR: 28, armTurnR: 82, armRaiseL: 45, armPlaneL: -35, armTurnL: -15, elbow: 50 },
    },
    {
      name: 'hand behind the head',
      seconds: 1.1,
      pose: { ...elbowUp, elbowR: 135, armRaiseL: 42, armPlaneL: -55, armTurnL: -65, elbowL: 55 },
      place: { fistR: behindTheBack(22) },
    },
    {
      name: 'strap caught',
      seconds: 1.3,
      pose: { ...bound, elbowL: 105 },
      place: { fistR: behindTheBack(22), fistL: behindTheBack(-14) },
      hands: 'grip',
    },
    {
      name: 'cow face',
      seconds: 1.1,
      pose: { ...bound, neckFlex: 2 },
      place: { fistR: behindTheBack(18), fistL: behindTheBack(-7) },
    },
  ],
  view: { around: -118, above: 13 },
};
