import { lyingOnBack, skinOf, type Motion } from '../../motion';
import { shouldersDown } from '../shared/floor-stretches';

export const motion: Motion = {
  always: { pose: shouldersDown },
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true }) },
    {
      name: 'knees rising',
      through: true,
      seconds: 1.2,
      pose: { hipFlex: 98, hipOut: 2, knee: 120, armRaise: 30, armPlane: 45, armTurn: -25, elbow: 50, pronate: 100 },
      place: { foot: 'free', hand: 'free' },
    },
    {
      name: 'shins held',
      seconds: 1,
      pose: { lean: -96, lowerFlex: 8, hipFlex: 120, hipOut: 3, knee: 130, shoulderForward: 8 },
      place: { hand: { on: skinOf('shin', [0.7, 0, 1], -11) } },
    },
    {
      name: 'knees hugged',
      seconds: 1.7,
      pose: { lean: -112, lowerFlex: 26, hipFlex: 128, hipOut: 4, knee: 138, shoulderForward: 0 },
    },
  ],
  view: { around: 96, above: 5 },
};
