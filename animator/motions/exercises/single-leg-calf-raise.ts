import { dumbbells, floor, standing, wall, type Motion } from '../../motion';
import { flatBack, lowerLegs, squareHips } from '../shared/leg-work';

const weight = dumbbells({ side: 'L' });
const ahead = wall({ side: 'front', distance: 58 });

export const motion: Motion = {
  props: [weight, ahead],
  lit: 'L',
  always: {
    pose: {
      ...flatBack,
      lean: 2,
      ...squareHips,
      kneeL: 3,
      hipTurnL: 3,
      hipOutR: 3,
      hipTurnR: 0,
      hipFlexR: 4,
      kneeR: 62,
      ankleR: -20,
      elbowL: 6,
    },
    place: { handL: { grip: weight.handle, thumb: 'forward' }, armL: { points: [0.2, -1, -0.04] } },
  },
  keys: [
    {
      name: 'heel down',
      base: standing({ x: 3, toesOut: 3 }),
      place: {
        footR: 'free',
        handR: { on: ahead.face, x: -17, y: 142, points: [0.3, 1, 0] },
        pelvis: { x: 1.5, z: 8 },
      },
    },
    {
      name: 'on the toes',
      pause: 0.45,
      pose: { ankleL: -37 },
      place: { ballL: { on: floor }, pelvis: { x: 1.5, z: 12 } },
    },
  ],
  view: { around: 128, above: 8, focus: [...lowerLegs, 'handL'] },
  formView: { around: 96, above: 8 },
};
