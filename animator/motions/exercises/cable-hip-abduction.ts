import { cableTower, handsOnHips, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const tower = cableTower({ attachment: 'cuff', height: 14, from: [-66, 33] });

export const motion: Motion = {
  props: [tower],
  braced: true,
  lit: 'L',
  always: {
    pose: { ...flatBack, lean: 2, turn: 0, roll: 0, kneeR: 4, kneeL: 2, hipTurnL: 0, ankleL: 4 },
    place: {
      handR: { grip: tower.support, thumb: 'up', y: 120 },
      elbowR: { z: 0 },
      head: { x: -5 },
      handL: handsOnHips.hand,
      elbowL: handsOnHips.elbow,
      footL: 'free',
      pelvis: { x: -5, z: 3 },
    },
  },
  keys: [
    {
      name: 'feet together',
      base: standing({ x: 7, toesOut: 3 }),
      pose: { tilt: -4, lowerSide: 3, hipFlexL: 10, hipOutL: -1 },
    },
    { name: 'leg out', pause: 0.3, pose: { tilt: -6, lowerSide: 6, hipFlexL: 3, hipOutL: 30 } },
  ],
  view: { around: 135, above: 10 },
  formView: { around: 12, above: 8 },
};
