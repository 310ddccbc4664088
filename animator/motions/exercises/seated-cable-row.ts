import { seatedRow, sittingOn, type Motion } from '../../motion';
import { bladesSpread, bladesTogether, straightWrists, upperBody } from '../shared/pulls';

const machine = seatedRow();
const [x, y, z] = machine.foot;

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, wristSide: 0, pronate: 85, lowerFlex: 0 },
    place: { hand: { grip: machine.handle, x: 8 } },
  },
  keys: [
    {
      name: 'arms long',
      base: sittingOn(machine, { feet: false }),
      pose: { ...bladesSpread, lean: 4, armRaise: 65, armPlane: 98 },
      place: { hand: { y: 75 }, foot: { on: machine.plate, x, y, z } },
    },
    {
      name: 'handle at the stomach',
      pause: 0.3,
      pose: { ...bladesTogether, lean: -2, upperFlex: -5, armRaise: 22, armPlane: -55 },
      place: { hand: { y: 74, z: 18 }, pelvis: { on: machine.seat, z: 0 } },
    },
  ],
  view: { around: 138, above: 20, focus: upperBody },
  formView: { around: 88, above: 8 },
};
