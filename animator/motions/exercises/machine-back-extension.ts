import { backExtensionMachine, sittingOn, type Motion } from '../../motion';
import { squareHips } from '../shared/leg-work';
import { armsCrossed } from '../shared/trunk-work';

const machine = backExtensionMachine();
const [x, y, z] = machine.foot;

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { ...armsCrossed.pose, ...squareHips },
    place: { ...armsCrossed.place, foot: { on: machine.plate, x, y, z } },
  },
  keys: [
    {
      name: 'leaning forward',
      base: sittingOn(machine, { feet: false }),
      pose: { lean: 25, lowerFlex: 6, elbow: 125 },
    },
    { name: 'reclined', pause: 0.25, pose: { lean: -17, lowerFlex: -5, neckFlex: 5 } },
  ],
};
