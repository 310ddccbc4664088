import { floor, heading, standing, type Motion, type Places } from '../../motion';

const roundBack = { lowerFlex: 32, upperFlex: 22, shoulderForward: 18 };
const kneesOnArms: Places = { knee: { rides: 'arm', x: 5.5, y: 3, z: -7.5 }, elbow: { x: 21 } };

export const motion: Motion = {
  range: 'advanced',
  exit: true,
  view: { around: 76, above: 6 },
  keys: [
    {
      name: 'squatting',
      base: standing(),
      pose: {
        ...roundBack,
        lean: 48,
        neckFlex: -30,
        hipFlex: 128,
        hipOut: 28,
        knee: 135,
        armRaise: 100,
        armPlane: 85,
        pronate: 160,
      },
      place: {
        ball: { on: floor, x: 9, z: 0, points: heading(14) },
        hand: { on: floor, x: 19, z: 31, points: 'forward' },
      },
    },
    {
      name: 'knees on the arms',
      seconds: 1.8,
      pause: 0.3,
      pose: { ...roundBack, lean: 80, neckFlex: -54, elbow: 62 },
      place: kneesOnArms,
    },
    {
      name: 'leaning forward',
      seconds: 1.5,
      pose: { ...roundBack, lean: 82, elbow: 72, ankle: -24, ankleSide: 0, upperFlex: 16, neckFlex: -66 },
      place: { ...kneesOnArms, shoulder: { z: 42 } },
    },
    {
      name: 'crow',
      seconds: 1.8,
      pose: { ...roundBack, lean: 78, upperFlex: 14, neckFlex: -72, elbow: 66, knee: 144, ankle: -48, toes: 0 },
      place: { ...kneesOnArms, toes: { x: 4 } },
    },
  ],
};
