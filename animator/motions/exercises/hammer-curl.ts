import { dumbbells, standing, type Motion } from '../../motion';
import { firmWrists, stillTrunk, upperBody } from '../shared/arm-work';

const weights = dumbbells();

export const motion: Motion = {
  props: [weights],
  always: {
    pose: { ...stillTrunk(), ...firmWrists, knee: 5, armTurn: 7, pronate: 84 },
    place: { hand: { grip: weights.handle } },
  },
  keys: [
    { name: 'arms long', base: standing({ x: 12 }), pose: { elbow: 8 }, place: { arm: { points: [0.17, -1, 0.02] } } },
    {
      name: 'thumbs to the shoulders',
      pause: 0.25,
      pose: { elbow: 124 },
      place: { arm: { points: [0.14, -1, 0.16] } },
    },
  ],
  view: { around: 55, above: 8, focus: upperBody },
  formView: { around: -35, above: 8 },
};
