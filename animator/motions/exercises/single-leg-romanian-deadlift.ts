import { dumbbells, standing, type Motion } from '../../motion';
import { squareHips, weightsAtSides } from '../shared/leg-work';

const weights = dumbbells();
const level = { ...squareHips, hipTurnR: 0, hipOutR: 0 };

export const motion: Motion = {
  props: [weights],
  lit: { hamstrings: 'L', glutes: 'L', abductors: 'L' },
  always: weightsAtSides(weights.handle),
  keys: [
    {
      name: 'on one leg',
      base: standing({ x: 5, toesOut: 3 }),
      pose: { ...level, lean: 5, kneeL: 10, hipFlexR: -4, kneeR: 36, ankleR: 8 },
      place: { footR: 'free' },
    },
    {
      name: 'level',
      pose: { ...level, lean: 80, neckFlex: -8, kneeL: 20, hipFlexR: 0, kneeR: 3, ankleR: 5 },
      place: { arm: { points: [0.05, -1, -0.33] } },
    },
  ],
  view: { around: 125, above: 8 },
  formView: { around: 80, above: 8 },
};
