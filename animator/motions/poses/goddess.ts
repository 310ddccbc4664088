import { standing, type Motion } from '../../motion';

export const motion: Motion = {
  view: { around: 16, above: 10 },
  keys: [
    { name: 'feet wide', base: standing({ x: 42, toesOut: 45 }), pose: { knee: 3, armRaise: 16 } },
    {
      name: 'knees bending',
      through: true,
      seconds: 1.5,
      pose: { lean: 8, lowerFlex: -4, armRaise: 50, armPlane: 10, armTurn: 35, elbow: 45 },
      place: { pelvis: { y: 74, z: -4 } },
    },
    {
      name: 'elbows lifted',
      seconds: 1.5,
      pose: { lean: 11, lowerFlex: -6, upperFlex: -4, armRaise: 88, armPlane: 4, armTurn: 88, elbow: 90 },
      place: { pelvis: { y: 65, z: -6 }, knee: { x: 45 }, hand: { faces: 'forward' } },
      hands: 'flat',
    },
  ],
};
