import { mirrored, standing, type Key, type Motion } from '../../motion';

const turned: Key = {
  name: 'turned left',
  base: standing({ x: 18, toesOut: 8 }),
  effort: 1,
  pose: { turn: 9, lowerTwist: 11, upperTwist: 37, neckTwist: 18 },
};

export const motion: Motion = {
  always: {
    pose: { knee: 14, lean: 2, armRaise: 68, armPlane: 42, armTurn: -34, elbow: 120, pronate: 85 },
    hands: 'fist',
  },
  keys: [
    turned,
    {
      name: 'facing forward',
      through: true,
      seconds: 0.8,
      effort: 0.4,
      pose: { turn: 0, lowerTwist: 0, upperTwist: 0, neckTwist: 0 },
    },
    { ...mirrored(turned), name: 'turned right', seconds: 0.8 },
  ],
  view: { around: 0, above: 8 },
};
