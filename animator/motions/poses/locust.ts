import { lyingOnFront, type Motion } from '../../motion';
import { longMat } from '../shared/face-down';

export const motion: Motion = {
  props: [longMat],
  view: { around: 80, above: 12 },
  keys: [
    { name: 'face down', base: lyingOnFront(), pose: { neckFlex: -5, armTurn: -10, pronate: 85 } },
    {
      name: 'locust',
      seconds: 3,
      pose: {
        ...{ lean: 90, lowerFlex: -24, upperFlex: -16, neckFlex: -6, hipFlex: -17, hipOut: 0, knee: 2, ankle: -55 },
        ...{ armRaise: 44, armPlane: -72, armTurn: 0, elbow: 3, pronate: 88, shoulderForward: -14 },
      },
      place: { chest: 'free', instep: 'free', wrist: 'free' },
      hands: 'prayer',
    },
  ],
};
