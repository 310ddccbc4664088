import { floor, lyingOnBack, type Motion } from '../../motion';

const twisted = { roll: -68, lowerTwist: 13, upperTwist: 45, hipFlex: 92, hipOutL: -28, hipOutR: 22, knee: 100 };

export const motion: Motion = {
  keys: [
    {
      name: 'knees up',
      base: lyingOnBack(),
      pose: { hipFlex: 100, hipOut: -2, hipTurn: 0, knee: 105, armRaise: 86, armPlane: -8, armTurn: 70, pronate: 75 },
      place: { heel: 'free', wrist: { on: floor, slides: true }, pelvis: { on: floor, slides: true, x: 0, z: 0 } },
    },
    {
      name: 'knees down',
      seconds: 2.7,
      pose: { ...twisted, neckTwist: 8 },
      place: { kneeR: { y: 7 }, ankleR: { y: 6 }, ankleL: { y: 15 } },
    },
    { name: 'head turned', seconds: 1.4, pose: { ...twisted, neckTwist: 62, shoulderForwardL: -14 } },
  ],
  view: { around: 112, above: 54 },
};
