import { lyingOnBack, type Motion } from '../../motion';
import { armsRestingOpen } from '../shared/resting';

export const motion: Motion = {
  always: armsRestingOpen(78),
  keys: [
    {
      name: 'small arch',
      base: lyingOnBack({ kneesBent: true }),
      pause: 0.4,
      breath: { belly: 0.6 },
      pose: { lean: -72, lowerFlex: -24, upperFlex: 4, neckFlex: 6 },
    },
    {
      name: 'back pressed down',
      seconds: 2,
      pause: 0.6,
      breath: { belly: -0.6 },
      pose: { lean: -104, lowerFlex: 18, upperFlex: -3 },
    },
  ],
  view: { around: 92, above: 6 },
};
