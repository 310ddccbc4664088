import { floor, standing, type Motion } from '../../motion';
import { rightHandOnHip, weightOnRightFoot } from '../shared/standing-stretches';

export const motion: Motion = {
  always: { pose: { turn: 0, lean: 2, lowerFlex: -2, upperFlex: 0, upperTwist: 0 }, place: rightHandOnHip },
  keys: [
    { name: 'hand on the hip', base: standing({ x: 8, toesOut: 2 }) },
    { ...weightOnRightFoot(), seconds: 0.5 },
    {
      name: 'foot behind',
      through: true,
      seconds: 0.5,
      pose: { kneeR: 12, ankleL: 0 },
      place: { ankleL: { x: -4, y: 16, z: -22 }, pelvis: { x: -8, z: 1 } },
    },
    {
      name: 'legs crossed',
      through: true,
      seconds: 0.8,
      pose: { kneeL: 4, armRaiseL: 80, armPlaneL: 15, elbowL: 10, pronateL: 40 },
      place: { footL: { on: floor, x: -23, z: -17, points: 'forward' }, pelvis: { x: -11, z: -5 } },
      hands: { L: 'prayer' },
    },
    {
      name: 'arm raised',
      through: true,
      seconds: 0.9,
      pose: { kneeL: 3, armRaiseL: 160, armPlaneL: 20 },
      place: { pelvis: { x: -10, z: -5 } },
    },
    {
      name: 'hip pushed out',
      seconds: 1.6,
      pose: {
        ...{ kneeL: 2, tilt: -4, lowerSide: -18, upperSide: -16 },
        ...{ armRaiseL: 173, armPlaneL: 20, armTurnL: 70, elbowL: 18 },
      },
      place: { pelvis: { x: 0, z: -5 }, handL: { faces: [-0.8, -1, 0] } },
    },
  ],
  view: { around: 152, above: 6 },
};
