import { doorway, floor, standing, type Motion } from '../../motion';
import { weightOnRightFoot } from '../shared/standing-stretches';

const frame = doorway();

export const motion: Motion = {
  props: [frame],
  always: {
    pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, kneeR: 4 },
    place: { elbow: { x: frame.postX - 1, z: -4.5 } },
  },
  keys: [
    {
      name: 'forearms on the frame',
      base: standing({ z: -20 }),
      pose: { lean: 1, armRaise: 86, armPlane: 24, armTurn: 66, elbow: 90, pronate: 110 },
      place: { hand: { on: frame.face, x: frame.postX - 1, y: 174, points: 'up' } },
    },
    weightOnRightFoot(-20),
    {
      name: 'one foot through',
      seconds: 1.1,
      pose: { lean: 2 },
      place: { footL: { on: floor, x: 11, z: 18, points: 'forward' }, pelvis: { x: 0, z: -7 } },
    },
    {
      name: 'chest forward',
      seconds: 1.6,
      pose: { lean: 7, upperFlex: -5, neckFlex: 0, shoulderForward: -14 },
      place: { chest: { x: 0, z: 9 } },
    },
  ],
  view: { around: -32, above: 6 },
};
