import { cableCrossover, splitStance, type Motion } from '../../motion';
import { armsAlong, betweenCables } from '../shared/flies';

const cables = cableCrossover({ height: 205, from: [115, -25] });

export const motion: Motion = {
  props: [cables],
  braced: true,
  always: betweenCables(cables.handle, 16),
  keys: [
    { name: 'wide', base: splitStance(), pose: { armRaise: 92, armPlane: 4, armTurn: -14, shoulderForward: -8 } },
    {
      name: 'in front of the navel',
      pause: 0.3,
      pose: { shoulderForward: 2 },
      place: armsAlong([0.05, -0.55, 0.83], [-1, 0.15, 0.16]),
    },
  ],
};
