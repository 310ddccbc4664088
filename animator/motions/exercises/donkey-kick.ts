import { allFours, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';

export const motion: Motion = {
  mat: true,
  lit: { glutes: 'L', hamstrings: 'L' },
  always: {
    pose: { ...squareHips, lean: 79, lowerFlex: 0, upperFlex: 0, elbow: 4, hipOutL: 1, hipTurnL: 0 },
    place: { thighL: 'free', kneeL: 'free', instepL: 'free', pelvis: { x: -1.5, z: 0 } },
  },
  keys: [
    { name: 'on all fours', base: allFours({ hands: 54 }), pose: { hipFlexL: 60, kneeL: 90, ankleL: -15 } },
    { name: 'sole up', pause: 0.35, pose: { hipFlexL: -11, kneeL: 90, ankleL: 0 } },
  ],
};
