import { barbell, standing, type Motion } from '../../motion';

const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bar],
  always: {
    pose: { shoulderForward: -14, upperFlex: -6, lowerFlex: 0 },
    place: { hand: { grip: bar.handle, thumb: 'in', rides: 'upperBack', x: 42, y: 8.5, z: -8 } },
  },
  keys: [
    {
      name: 'standing',
      base: standing({ x: 19, toesOut: 20 }),
      pose: { lean: 6, knee: 3 },
      place: { forearm: { points: [0.15, 1, 0.3] } },
    },
    { name: 'bottom', pose: { lean: 40, neckFlex: -10 }, place: { hip: { from: 'knee', y: -1 }, upperBack: { z: 8 } } },
  ],
};
