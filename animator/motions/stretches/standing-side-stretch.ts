import { standing, type Motion } from '../../motion';
import { rightHandOnHip } from '../shared/standing-stretches';

export const motion: Motion = {
  always: { pose: { turn: 0, lean: 0, lowerFlex: 0, upperFlex: 0, upperTwist: 0 }, place: rightHandOnHip },
  keys: [
    { name: 'hand on the hip', base: standing({ x: 18 }) },
    {
      name: 'arm out',
      through: true,
      seconds: 0.9,
      pose: { armRaiseL: 90, armPlaneL: 15, elbowL: 10, pronateL: 40 },
      hands: { L: 'prayer' },
    },
    { name: 'arm by the ear', seconds: 0.9, pose: { armRaiseL: 168, armPlaneL: 20, elbowL: 8, pronateL: 40 } },
    {
      name: 'bent sideways',
      seconds: 1.8,
      pose: {
        tilt: -3,
        lowerSide: -16,
        upperSide: -18,
        neckSide: -3,
        armRaiseL: 174,
        armPlaneL: 20,
        armTurnL: 70,
        elbowL: 18,
      },
      place: { pelvis: { x: 6 }, handL: { faces: [-0.6, -1, 0] } },
    },
  ],
  view: { around: 16, above: 6 },
};
