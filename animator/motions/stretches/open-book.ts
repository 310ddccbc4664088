import { floor, mat, type Motion } from '../../motion';
import { curledOnSide, createHeadRest } from '../shared/floor-stretches';

const armLong = { armRaiseL: 90, elbowL: 4, wristL: 0 };
const pillow = createHeadRest(-78);

export const motion: Motion = {
  props: [pillow, mat({ at: [-12, 24], turn: 90, width: 110 })],
  always: {
    pose: { turn: 0, lean: 0, hipFlex: 85, knee: 90, lowerFlex: 0, upperFlex: 0, neckFlex: 4 },
    place: {
      head: { on: pillow.top, slides: true },
      shoulderR: { on: floor, slides: true },
      wristR: { on: floor, slides: true, x: -52, faces: 'up' },
      armR: { points: 'forward' },
      kneeL: { from: 'kneeR', y: 11 },
      ankleL: { from: 'ankleR', y: 9 },
    },
    hands: 'prayer',
  },
  keys: [
    {
      name: 'closed',
      base: curledOnSide,
      pause: 0.3,
      pose: { ...armLong, roll: 0, upperTwist: -8, shoulderForwardL: 14 },
      place: { handL: { from: 'handR', x: 0, y: 1, z: -1, faces: 'down' } },
    },
    {
      name: 'arm up',
      through: true,
      seconds: 1.4,
      pose: {
        ...armLong,
        roll: 2,
        armPlaneL: 22,
        armTurnL: 55,
        pronateL: 60,
        lowerTwist: 5,
        upperTwist: 18,
        neckTwist: 25,
        shoulderForwardL: 0,
        elbowR: 4,
      },
    },
    {
      name: 'open',
      seconds: 1.4,
      pause: 0.7,
      pose: {
        ...armLong,
        roll: 8,
        armPlaneL: -26,
        armTurnL: 70,
        pronateL: 70,
        lowerTwist: 13,
        upperTwist: 45,
        neckTwist: 50,
        shoulderForwardL: -18,
        elbowR: 4,
      },
    },
  ],
  view: { around: -50, above: 44 },
};
