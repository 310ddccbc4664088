import { rowMachine, sittingOn, type Motion } from '../../motion';
import { bladesSpread, bladesTogether, straightWrists, upperBody } from '../shared/pulls';

const machine = rowMachine();
const { start, end } = machine;

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, lean: 10, neckFlex: -4 },
    place: { hand: { grip: machine.handle, thumb: 'up' }, chest: { on: machine.chestPad } },
  },
  keys: [
    {
      name: 'arms straight',
      base: sittingOn(machine),
      pose: { ...bladesSpread, armRaise: 85, armPlane: 85 },
      place: { hand: { x: start[0], y: start[1], z: start[2] } },
    },
    {
      name: 'elbows behind the back',
      pause: 0.3,
      pose: { ...bladesTogether, armRaise: 38, armPlane: -55 },
      place: { hand: { x: end[0], y: end[1], z: end[2] } },
    },
  ],
  view: { around: 140, above: 18, focus: upperBody },
  formView: { around: 95, above: 8 },
};
