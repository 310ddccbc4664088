import { lyingOnBack, skinOf, type Motion } from '../../motion';

export const motion: Motion = {
  keys: [
    { name: 'lying', base: lyingOnBack({ kneesBent: true }) },
    {
      name: 'knees up',
      through: true,
      seconds: 1,
      pose: {
        hipFlex: 88,
        hipOut: 10,
        knee: 122,
        ankle: -12,
        armRaise: 50,
        armPlane: 84,
        armTurn: 0,
        elbow: 45,
        pronate: 105,
      },
      place: { foot: 'free', hand: 'free' },
    },
    {
      name: 'knees wide',
      through: true,
      seconds: 0.8,
      pose: {
        ...{ lean: -98, lowerFlex: 12, hipFlex: 124, hipOut: 32, hipTurn: 10, knee: 126, ankle: 0 },
        ...{ armRaise: 62, armPlane: 84, armTurn: 10, elbow: 28, pronate: 105, wrist: 0 },
      },
    },
    {
      name: 'feet held',
      seconds: 1.3,
      pose: {
        lean: -104,
        lowerFlex: 20,
        upperFlex: -5,
        neckFlex: -3,
        hipFlex: 138,
        hipOut: 34,
        hipTurn: 4,
        knee: 112,
        ankle: 8,
        elbow: 10,
        shoulderForward: 8,
      },
      place: { hand: { on: skinOf('instep', 'out', -2) } },
      hands: 'grip',
    },
    {
      name: 'happy baby',
      seconds: 1.4,
      pose: { lean: -106, lowerFlex: 22, upperFlex: -5, neckFlex: -3, hipFlex: 139, hipOut: 32, ankle: 5, elbow: 8 },
      place: { shin: { points: [0.03, 1, 0.15] } },
    },
  ],
  view: { around: 104, above: 26 },
};
