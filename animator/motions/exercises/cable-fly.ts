import { cableCrossover, splitStance, type Motion } from '../../motion';
import { armsAlong, betweenCables } from '../shared/flies';

const cables = cableCrossover({ height: 136 });

export const motion: Motion = {
  props: [cables],
  braced: true,
  always: betweenCables(cables.handle, 10),
  keys: [
    { name: 'wide', base: splitStance(), pose: { armRaise: 78, armPlane: 2, armTurn: 6, shoulderForward: -8 } },
    {
      name: 'together',
      pause: 0.3,
      pose: { shoulderForward: 4 },
      place: armsAlong([0.06, -0.16, 1], [-1, 0.08, 0.05]),
    },
  ],
  view: { around: 0, above: 18 },
  formView: { around: -38, above: 12 },
};
