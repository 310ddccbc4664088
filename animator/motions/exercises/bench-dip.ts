import { adjustableBench, floor, heading, type Motion, type Posture } from '../../motion';
import { upperBody } from '../shared/arm-work';

const bench = adjustableBench({ at: [45, -28], turn: 90 });

const offTheEdge: Posture = {
  pose: { y: 50, hipFlex: 85, knee: 60, ankle: -25, armRaise: 25, armPlane: -70, armTurn: 0, pronate: 170, wrist: -70 },
  place: {
    hand: { on: bench.seat, x: 25, z: -17, points: heading(16) },
    foot: { on: floor, x: 12, z: 63, points: heading(4) },
  },
  hands: 'cup',
};

export const motion: Motion = {
  props: [bench],
  always: { pose: { lowerFlex: 0, upperFlex: -2, shoulderForward: -12 }, place: { pelvis: { x: 0 } } },
  keys: [
    {
      name: 'arms straight',
      base: offTheEdge,
      effort: 1,
      pose: { lean: -9, neckFlex: 6, shrug: -4, elbow: 7 },
      place: { pelvis: { z: 0.5 } },
    },
    {
      name: 'elbows square',
      effort: 0.5,
      pose: { lean: 10, neckFlex: -6, shrug: 0, elbow: 80, wrist: -76, wristSide: -16 },
      place: { elbow: { x: 24 }, pelvis: { z: 1.5 } },
    },
  ],
  view: { around: 122, above: 14, focus: upperBody },
  formView: { around: -75, above: 10 },
};
