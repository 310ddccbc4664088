import { cableCrossover, splitStance, type Motion } from '../../motion';
import { armsAlong, betweenCables } from '../shared/flies';

const cables = cableCrossover({ height: 16, from: [100, -45] });

export const motion: Motion = {
  props: [cables],
  braced: true,
  always: betweenCables(cables.handle, 5),
  keys: [
    {
      name: 'out from the hips',
      base: splitStance(),
      pose: { armRaise: 34, armPlane: -10, armTurn: 0, shoulderForward: -6 },
    },
    {
      name: 'at the collarbones',
      pause: 0.3,
      pose: { shoulderForward: 4 },
      place: armsAlong([-0.02, -0.12, 1], [-0.75, 0.65, 0.06]),
    },
  ],
  view: { around: 0, above: 13 },
  formView: { around: -40, above: 6 },
};
