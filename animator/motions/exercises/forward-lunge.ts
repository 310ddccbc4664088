import { floor, handsOnHips, standing, type Motion } from '../../motion';
import { eachLegInTurn, flatBack, squareHips } from '../shared/leg-work';

export const motion: Motion = {
  cycle: true,
  always: { pose: { ...flatBack, ...squareHips }, place: handsOnHips },
  keys: eachLegInTurn(
    { name: 'standing', base: standing({ toesOut: 0 }), pose: { lean: 2, knee: 6 } },
    {
      name: 'stride',
      pose: { lean: 6, toesR: 42 },
      place: {
        pelvis: { x: 0, y: 79, z: 52 },
        footL: { on: floor, x: 11, z: 94, points: 'forward' },
        ballR: { on: floor },
        knee: { x: 10.5 },
      },
    },
    {
      name: 'bottom',
      pose: { lean: 6, toesR: 72 },
      place: { pelvis: { x: 0, z: 57 }, kneeL: { x: 11 }, kneeR: { x: -10, y: 10 } },
    },
  ),
  view: { around: -45, above: 8 },
  formView: { around: 90, above: 8 },
};
