import { seatedCalfMachine, sittingOn, type Motion } from '../../motion';
import { lowerLegs } from '../shared/leg-work';

const machine = seatedCalfMachine();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { lean: 3 },
    place: {
      ball: { on: machine.step, x: machine.ball[0], z: machine.ball[2], points: 'forward' },
      knee: { x: 10.5 },
      elbow: { x: 22 },
      hand: { grip: machine.handle, thumb: 'up', from: 'knee', x: 6, y: 28, z: -6 },
    },
  },
  keys: [
    { name: 'heels low', pause: 0.5, base: sittingOn(machine, { feet: false }), pose: { toes: -18 } },
    { name: 'heels high', pause: 0.5, pose: { toes: 36 }, place: { hand: { thumb: [0, 1, -0.25], z: -13 } } },
  ],
  view: { around: 115, above: 14, focus: [...lowerLegs, 'handL', 'handR'] },
  formView: { around: 65, above: 10 },
};
