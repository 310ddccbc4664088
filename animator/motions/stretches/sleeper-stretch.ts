import { blanket, floor, mat, mirrored, skinOf, type Motion } from '../../motion';
import { curledOnSide } from '../shared/floor-stretches';

// Shorter than `createHeadRest`, which would hide the rear shoulder from the camera.
const pillow = blanket({ at: [78, 4], height: 14, width: 26, depth: 34 });

export const motion: Motion = {
  props: [pillow, mat({ at: [4, 28], turn: 90, width: 120 })],
  always: {
    pose: {
      turn: 0,
      lean: 0,
      roll: -6,
      hipFlex: 60,
      knee: 85,
      upperTwist: -14,
      shoulderForwardR: 10,
      upperFlex: 0,
      neckFlex: 4,
      elbowL: 90,
      wristL: 0,
      wristSideL: 0,
      pronateL: 172,
    },
    place: { armL: { points: 'forward' } },
    hands: { L: 'relaxed' },
  },
  keys: [
    {
      name: 'arm in front',
      base: mirrored(curledOnSide),
      pose: { elbowL: 8, armTurnL: -65, pronateL: 90, armRaiseR: 14, armPlaneR: 60, armTurnR: -15, elbowR: 30 },
      place: {
        head: { on: pillow.top, slides: true },
        elbowL: { on: floor },
        handR: { on: skinOf('thighR', 'out', -14) },
      },
    },
    {
      name: 'forearm up',
      through: true,
      seconds: 1.3,
      effort: 0.1,
      pose: { armRaiseR: 98, armPlaneR: 92, armTurnR: -62, elbowR: 60, pronateR: 85 },
      place: { forearmL: { points: 'up' }, handR: 'free' },
    },
    {
      name: 'wrist held',
      seconds: 0.9,
      effort: 0.2,
      place: { forearmL: { points: 'up' }, handR: { from: 'wristL', x: 3, y: -2, z: 0, faces: 'right' } },
      pose: { wristR: 0 },
      hands: { R: 'grip' },
    },
    {
      name: 'forearm eased down',
      seconds: 2.2,
      place: {
        forearmL: { points: [-1, 1, 0] },
        handR: { from: 'wristL', x: 3.5, y: 0.7, z: 0, faces: [-1, -1, -0.5] },
      },
      pose: { wristR: -10 },
    },
  ],
  view: { around: 50, above: 12, focus: ['pelvis', 'head', 'armL', 'armR', 'handL', 'handR'] },
};
