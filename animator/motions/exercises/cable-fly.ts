import { cableCrossover, splitStance, type Motion } from '../../motion';

const cables = cableCrossover({ height: 136 });

export const motion: Motion = {
  props: [cables],
  always: { pose: { lean: 10, elbow: 24 }, place: { hand: { grip: cables.handle, thumb: 'up' } } },
  keys: [
    { name: 'wide', base: splitStance(), pose: { armRaise: 78, armPlane: 2, armTurn: 0, shoulderForward: -8 } },
    {
      name: 'together',
      pose: { armRaise: 88, armPlane: 90, armTurn: -80, shoulderForward: 6 },
      place: { hand: { x: 6 } },
    },
  ],
};
