import { dumbbells, floor, standing, type Motion } from '../../motion';
import { eachLegInTurn, squareHips, weightsAtSides } from '../shared/leg-work';

const weights = dumbbells();

export const motion: Motion = {
  props: [weights],
  cycle: true,
  always: weightsAtSides(weights.handle),
  keys: eachLegInTurn(
    { name: 'standing', base: standing({ toesOut: 0 }), pose: { lean: 2, knee: 6 } },
    {
      name: 'step back',
      pose: { ...squareHips, lean: 15, toesR: 45 },
      place: {
        pelvis: { x: 2, y: 76, z: -29 },
        ballR: { on: floor, x: -11, z: -77, points: 'forward' },
        knee: { x: 10.5 },
      },
    },
    {
      name: 'bottom',
      pose: { ...squareHips, lean: 13, toesR: 72 },
      place: { pelvis: { x: 1, z: -34 }, kneeL: { x: 11 }, kneeR: { x: -10, y: 10 } },
    },
  ),
  view: { around: -40, above: 8 },
  formView: { around: 95, above: 8 },
};
