import { adjustableBench, dumbbells, floor, heading, type Motion, type Posture } from '../../motion';

const bench = adjustableBench({ at: [-12, 58] });
const weight = dumbbells({ side: 'L', weight: 'light' });

const kneeAndHandOnBench: Posture = {
  pose: {
    ...{ y: 90, hipFlex: 84, kneeL: 18, kneeR: 96, ankleR: -35, armRaiseL: 12, armPlaneL: -45, armTurnL: 0 },
    ...{ armRaiseR: 85, armPlaneR: 90, armTurnR: -25, pronateR: 155, wristR: -82 },
  },
  place: {
    footL: { on: floor, x: 21, z: -2, points: heading(8) },
    kneeR: { on: bench.seat, x: -10, z: 6 },
    handR: { on: bench.seat, x: -15, z: 61, points: 'forward' },
  },
};

export const motion: Motion = {
  props: [bench, weight],
  lit: 'L',
  always: {
    pose: {
      turn: 0,
      roll: 0,
      lowerFlex: 0,
      upperFlex: 0,
      upperTwist: 0,
      neckFlex: -4,
      elbowR: 8,
      pronateL: 88,
      wristL: 0,
      wristSideL: 0,
    },
    place: {
      pelvis: { x: 2, z: 4 },
      handL: { grip: weight.handle },
      armL: { points: [0.16, 0.05, -1], faces: 'down' },
      shinR: { points: 'back' },
    },
  },
  keys: [
    { name: 'forearm hanging', base: kneeAndHandOnBench, pose: { lean: 79, elbowL: 92 } },
    { name: 'arm straight', pause: 0.3, pose: { lean: 79, elbowL: 4 } },
  ],
  view: { around: 80, above: 42, focus: ['head', 'pelvis', 'armL', 'handL'] },
  formView: { around: 68, above: 10 },
};
