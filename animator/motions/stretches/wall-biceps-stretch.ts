import { standing, wall, type Motion } from '../../motion';

const support = wall({ side: 'left', distance: 69, at: [0, -15] });

export const motion: Motion = {
  props: [support],
  always: { pose: { lean: 0, tilt: 0, lowerSide: 0, upperSide: 0, knee: 3 }, place: { pelvis: { x: 0, z: 2 } } },
  keys: [
    { name: 'standing', base: standing() },
    {
      name: 'reaching back',
      through: true,
      seconds: 0.9,
      pose: { armRaiseL: 46, armPlaneL: -40, armTurnL: 45, elbowL: 22, pronateL: 35, wristL: -25, upperTwist: 5 },
    },
    {
      name: 'palm on the wall',
      seconds: 1,
      pause: 0.2,
      pose: { turn: 3, upperTwist: 8, neckTwist: 15, elbowL: 24 },
      place: { handL: { on: support.face, y: 134, z: -26, points: 'back' } },
    },
    {
      name: 'turned away',
      seconds: 1.7,
      pose: {
        turn: -12,
        lowerTwist: -5,
        upperTwist: -14,
        neckTwist: -20,
        elbowL: 2,
        shoulderForwardL: -14,
        shrugL: -4,
      },
    },
  ],
  view: { around: -3, above: 24, focus: ['head', 'pelvis', 'armR', 'handR', 'handL'] },
};
