import { cableTower, handsOnHips, skinOf, standing, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';

const tower = cableTower({ attachment: 'cuff', height: 14, from: [72, 24] });

export const motion: Motion = {
  props: [tower],
  lit: 'L',
  always: {
    pose: { ...flatBack, lean: 2, turn: 0, roll: 0, kneeR: 6, kneeL: 2, hipTurnL: 0, ankleL: 0 },
    place: {
      handL: { grip: tower.support, thumb: 'up', y: 134 },
      handR: { on: skinOf('pelvis', [-1, 0, 0.25], 8) },
      elbowR: handsOnHips.elbow,
      footL: 'free',
      pelvis: { x: -4, z: 3 },
    },
  },
  keys: [
    {
      name: 'leg out',
      effort: 0.3,
      base: standing({ x: 7, toesOut: 3 }),
      pose: { tilt: -4, lowerSide: 4, hipFlexL: 8, hipOutL: 27 },
    },
    { name: 'drawing in', through: true, seconds: 0.4, effort: 1, pose: { hipFlexL: 12, hipOutL: 19 } },
    {
      name: 'in front',
      through: true,
      seconds: 0.45,
      effort: 1,
      pose: { tilt: -2, lowerSide: 2, hipFlexL: 19, hipOutL: 0 },
    },
    { name: 'across', seconds: 0.65, pause: 0.3, pose: { tilt: -1, lowerSide: 1, hipFlexL: 23, hipOutL: -19 } },
  ],
  view: { around: -25, above: 8 },
  formView: { around: 14, above: 8 },
};
