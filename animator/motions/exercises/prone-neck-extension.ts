import { adjustableBench, type Motion, type Posture } from '../../motion';

const bench = adjustableBench({ at: [0, -41], turn: 180 });

const faceDown: Posture = {
  pose: {
    y: 54,
    lean: 89,
    armRaise: 55,
    armPlane: 25,
    armTurn: -35,
    elbow: 120,
    pronate: 25,
    hipFlex: 0,
    hipOut: -1,
    ankle: -40,
  },
  place: { pelvis: { on: bench.back, x: 0, z: 0 }, chest: { on: bench.back } },
};

export const motion: Motion = {
  props: [bench],
  always: { hands: 'prayer', place: { hand: { x: 13.5, y: 35.4, z: 39, faces: 'up', points: [-0.8, 0, 0.6] } } },
  keys: [
    {
      name: 'head low',
      base: faceDown,
      pose: { neckFlex: 30 },
    },
    { name: 'head raised', pause: 0.5, pose: { neckFlex: -12, chinTuck: 4 } },
  ],
  view: { around: 80, above: 10, focus: ['head', 'neck1', 'chest1', 'chest2'] },
  formView: { around: -72, above: 10 },
};
