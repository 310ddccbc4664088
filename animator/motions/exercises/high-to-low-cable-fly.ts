import { cableCrossover, splitStance, type Motion } from '../../motion';
import { armsAlong, betweenCables } from '../shared/flies';

const cables = cableCrossover({ height: 205, from: [115, -25] });
const stance = betweenCables(cables.handle, 16);

export const motion: Motion = {
  props: [cables],
  braced: true,
  always: { ...stance, pose: { ...stance.pose, elbow: 36 } },
  keys: [
    { name: 'wide', base: splitStance(), pose: { armRaise: 94, armPlane: 0, armTurn: -20, shoulderForward: -8 } },
    {
      name: 'in front of the navel',
      pause: 0.3,
      pose: { shoulderForward: 2 },
      place: armsAlong([0.16, -0.55, 0.82], [-1, 0.05, 0.23]),
    },
  ],
  view: { around: 0, above: 12 },
};
