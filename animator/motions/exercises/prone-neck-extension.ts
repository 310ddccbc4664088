import { adjustableBench, floor, type Motion, type Posture } from '../../motion';

const bench = adjustableBench({ at: [0, -41], turn: 180 });

const faceDown: Posture = {
  pose: { y: 54, lean: 89, armRaise: 70, armPlane: 60, armTurn: -30, elbow: 35, pronate: 150, wrist: -70, ankle: -40 },
  place: {
    pelvis: { x: 0, z: 0 },
    chest: { on: bench.back },
    thigh: { on: bench.back },
    hand: { on: floor, x: 34, z: 58, points: [0.16, 0, 1] },
  },
};

export const motion: Motion = {
  props: [bench],
  always: {
    pose: { lean: 87, lowerFlex: 2, upperFlex: 0, hipFlex: 1, hipOut: 0, hipTurn: 0, knee: 2 },
  },
  keys: [
    {
      name: 'head low',
      base: faceDown,
      pose: { neckFlex: 30 },
    },
    { name: 'head raised', pause: 0.5, pose: { neckFlex: -12, chinTuck: 4 } },
  ],
  view: { around: 85, above: 24, focus: ['head', 'lumbar1', 'chest2', 'handL'] },
  formView: { around: -72, above: 10 },
};
