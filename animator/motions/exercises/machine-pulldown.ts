import { leverPulldown, sittingOn, type Motion } from '../../motion';
import { bladesDown, straightWrists, upperBody } from '../shared/pulls';

const machine = leverPulldown();
const { start, end } = machine;

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, lean: -2, lowerFlex: 0 },
    place: { hand: { grip: machine.handle, thumb: 'in' } },
  },
  keys: [
    {
      name: 'arms straight',
      base: sittingOn(machine),
      pose: { armRaise: 160, armPlane: 45, elbow: 10 },
      place: { hand: { x: start[0], y: start[1], z: start[2] } },
    },
    {
      name: 'hands by the shoulders',
      pose: { ...bladesDown, upperFlex: -6, armRaise: 32, armPlane: 15 },
      place: { hand: { x: end[0], y: end[1], z: end[2] } },
    },
  ],
  view: { around: 168, above: 10, focus: upperBody },
  formView: { around: 118, above: 8 },
};
