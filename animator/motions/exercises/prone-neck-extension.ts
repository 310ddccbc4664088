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
    ankle: -40,
  },
  place: { pelvis: { on: bench.back, x: 0, z: 0 }, chest: { on: bench.back } },
};

export const motion: Motion = {
  props: [bench],
  always: {
    pose: { lean: 82, lowerFlex: 7, upperFlex: 0, hipFlex: -3, hipOut: 0, hipTurn: 0, knee: 2 },
    hands: 'clasp',
    place: { hand: { x: 14, y: 33.5, z: 45.5, faces: 'up', points: [-0.5, 0, 0.87] } },
  },
  keys: [
    {
      name: 'head low',
      base: faceDown,
      pose: { neckFlex: 30 },
    },
    { name: 'head raised', pause: 0.5, pose: { neckFlex: -12, chinTuck: 4 } },
  ],
  view: { around: 88, above: 36, focus: ['head', 'neck1', 'chest1', 'chest2'] },
  formView: { around: -72, above: 10 },
};
