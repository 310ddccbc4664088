import { armsHanging, floor, wall, type Motion, type Posture } from '../../motion';

const support = wall({ side: 'right', distance: 72, width: 150 });

const onRightLeg: Posture = {
  pose: { ...armsHanging, armRaiseR: 45, armPlaneR: 10, armTurnR: 70, elbowR: 65, pronateR: 165, wristR: -65 },
  place: {
    footR: { on: floor, x: -6, z: 0, points: 'forward' },
    handR: { on: support.face, y: 138, z: 14, points: [0, 1, -0.3] },
  },
};

export const motion: Motion = {
  props: [support],
  always: {
    pose: { turn: 0, roll: 0, tilt: -3, lowerSide: 3, hipOutL: 6, hipTurnL: 0, kneeR: 4 },
    place: { pelvis: { x: -2 } },
  },
  keys: [
    {
      name: 'behind',
      base: onRightLeg,
      pause: 0,
      effort: 0.8,
      pose: {
        ...{ lean: 7, lowerFlex: -2, hipFlexL: -19, kneeL: 18, ankleL: -12 },
        ...{ armRaiseL: 25, armPlaneL: 60, armTurnL: -12, elbowL: 25 },
      },
    },
    {
      name: 'under the hip',
      through: true,
      seconds: 0.37,
      effort: 0.4,
      pose: {
        ...{ lean: 2, lowerFlex: 0, hipFlexL: 14, kneeL: 24, ankleL: 14 },
        ...{ armRaiseL: 15, armPlaneL: 10, armTurnL: -12, elbowL: 18 },
      },
    },
    {
      name: 'in front',
      seconds: 0.55,
      pause: 0,
      effort: 1,
      pose: {
        ...{ lean: -7, lowerFlex: 6, hipFlexL: 70, kneeL: 8, ankleL: 4 },
        ...{ armRaiseL: 27, armPlaneL: -52, armTurnL: -8, elbowL: 14 },
      },
    },
  ],
  view: { around: 78, above: 6 },
};
