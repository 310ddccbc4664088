import { cableTower, standing, type Motion } from '../../motion';
import { flatBack, squareHips } from '../shared/leg-work';

const tower = cableTower({ attachment: 'cuff', height: 14, from: [0, 66] });

export const motion: Motion = {
  props: [tower],
  braced: true,
  lit: 'L',
  always: {
    pose: { ...flatBack, ...squareHips, neckFlex: -6, kneeR: 14, hipOutL: 2, hipTurnL: 0 },
    place: {
      hand: { grip: tower.support, thumb: 'up', y: 116 },
      elbow: { x: 24 },
      pelvis: { x: -4, z: -5 },
      footL: 'free',
    },
  },
  keys: [
    { name: 'foot under the hip', base: standing({ x: 7 }), pose: { lean: 30, hipFlexL: 54, kneeL: 42, ankleL: 12 } },
    { name: 'leg back', pause: 0.35, pose: { lean: 34, hipFlexL: -13, kneeL: 8, ankleL: 0 } },
  ],
  view: { around: 130, above: 8 },
  formView: { around: 85, above: 8 },
};
