import { mirrored, standing, type Key, type Motion } from '../../motion';

const crossed: Key = {
  name: 'left arm on top',
  base: standing({ x: 14 }),
  seconds: 0.9,
  pause: 0,
  effort: 0.8,
  pose: {
    ...{ armRaiseL: 88, armTurnL: -98, armRaiseR: 66, armTurnR: -82 },
    ...{ armPlane: 114, elbow: 42, pronate: 45, shoulderForward: 14, upperFlex: 3 },
  },
};

export const motion: Motion = {
  keys: [
    crossed,
    {
      name: 'open wide',
      seconds: 0.9,
      effort: 1,
      pose: { armRaise: 80, armPlane: -18, armTurn: 20, elbow: 10, pronate: 25, shoulderForward: -12, upperFlex: -4 },
    },
    { ...mirrored(crossed), name: 'right arm on top' },
  ],
  view: { around: 20, above: 14 },
};
