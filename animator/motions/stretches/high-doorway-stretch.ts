import { doorway, floor, standing, type Motion } from '../../motion';
import { weightOnRightFoot } from '../shared/standing-stretches';

const frame = doorway({ width: 96 });

export const motion: Motion = {
  props: [frame],
  always: { pose: { turn: 0, tilt: 0, roll: 0, lowerFlex: 0, kneeR: 4 }, place: { elbow: { z: 0 } } },
  keys: [
    {
      name: 'palms high on the frame',
      base: standing({ z: -16 }),
      pose: { lean: 1, armRaise: 128, armPlane: 20, pronate: 130 },
      place: { hand: { on: frame.face, x: frame.postX, y: 196, points: [0.3, 1, 0] } },
    },
    weightOnRightFoot(-16),
    {
      name: 'one foot through',
      seconds: 1,
      pose: { lean: 2 },
      place: { footL: { on: floor, x: 11, z: 22, points: 'forward' }, pelvis: { x: 0, z: -3 } },
    },
    {
      name: 'breastbone forward',
      seconds: 1.6,
      pose: { lean: 12, upperFlex: -6, neckFlex: 0, shoulderForward: -10 },
      place: { chest: { x: 0, z: 16 } },
    },
  ],
  view: { around: -52, above: 4 },
};
