import { floor, heading, standing, type Motion } from '../../motion';
import { eachLegInTurn, flatBack, squareHips } from '../shared/leg-work';

export const motion: Motion = {
  cycle: true,
  always: {
    hands: 'prayer',
    pose: { ...flatBack, wristSide: 0 },
    place: { hand: { rides: 'chest', x: 0, y: 0, z: 24, faces: 'in' }, elbow: { rides: 'chest', x: 20 } },
  },
  keys: eachLegInTurn(
    { name: 'standing', base: standing({ x: 9, toesOut: 11 }), pose: { lean: 2, knee: 6 } },
    {
      name: 'wide step',
      pose: { ...squareHips, lean: 16, neckFlex: -6, kneeR: 6 },
      place: { pelvis: { x: 45, z: -5 }, footL: { on: floor, x: 79, z: 0, points: heading(11) } },
    },
    {
      name: 'bottom',
      pose: { ...squareHips, lean: 40, neckFlex: -20, kneeL: 94, kneeR: 3 },
      place: { pelvis: { z: -21 }, kneeL: { x: 79 }, hand: { y: 9, z: 26 } },
    },
  ),
  view: { around: -12, above: 8 },
  formView: { around: 40, above: 8 },
};
