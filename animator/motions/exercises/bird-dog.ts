import { allFours, mirrored, type Key, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';

const down = allFours({ hands: 54 });
const reach: Key = {
  name: 'reaching',
  base: down,
  seconds: 1.25,
  pause: 0.6,
  effort: 1,
  pose: {
    armRaiseL: 166,
    armPlaneL: 75,
    armTurnL: 0,
    pronateL: 100,
    wristL: 0,
    elbow: 4,
    hipFlexR: -8,
    hipOutR: 0,
    kneeR: 3,
    ankleR: -5,
  },
  place: { handL: 'free', thighR: 'free', kneeR: 'free', instepR: 'free' },
  hands: 'flat',
};

export const motion: Motion = {
  mat: true,
  always: { pose: { ...squareHips, lean: 79, lowerFlex: 0, upperFlex: 0, neckFlex: 0 } },
  keys: [
    reach,
    { name: 'on all fours', base: down, seconds: 1.25, pause: 0.1, effort: 0.1, pose: { elbow: 4 } },
    mirrored(reach),
  ],
  view: { around: 70, above: 46 },
  formView: { around: 90, above: 8 },
};
