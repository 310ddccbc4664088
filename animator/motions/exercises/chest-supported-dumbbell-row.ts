import { adjustableBench, dumbbells, floor, heading, type Motion } from '../../motion';
import { flatBack } from '../shared/leg-work';
import { bladesSpread, bladesTogether, straightWrists, upperBody } from '../shared/pulls';

const bench = adjustableBench({ incline: 30, turn: 180 });
const weights = dumbbells();

export const motion: Motion = {
  props: [bench, weights],
  always: {
    pose: { ...flatBack, ...straightWrists, wristSide: 0, neckFlex: 0, hipTurn: 8 },
    place: { hand: { grip: weights.handle, faces: 'in' }, forearm: { points: [0.04, -1, 0.08] } },
  },
  keys: [
    {
      name: 'arms hanging',
      base: {
        pose: { y: 66, z: 22, lean: 58, hipFlex: 4, hipOut: 19, knee: 8, ankle: 10, toes: 50, pronate: 90 },
        place: {
          pelvis: { on: bench.back, x: 0, z: 22 },
          chest: { on: bench.back },
          ball: { on: floor, x: 37, z: -41, points: heading(10) },
        },
      },
      pose: { ...bladesSpread, armRaise: 57, armPlane: 80, knee: 8 },
    },
    {
      name: 'elbows past the ribs',
      pause: 0.3,
      pose: { ...bladesTogether, armRaise: 46, armPlane: -52 },
      place: { forearm: { points: [-0.04, -1, 0.2] } },
    },
  ],
  view: { around: 135, above: 42, focus: upperBody },
  formView: { around: 82, above: 8 },
};
