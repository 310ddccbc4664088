import { curlMachine, sittingOn, type Motion } from '../../motion';
import { armsOnPad, upperBody } from '../shared/arm-work';

const machine = curlMachine();

export const motion: Motion = {
  props: [machine],
  always: armsOnPad(machine, { grip: machine.handle, thumb: 'out' }),
  keys: [
    {
      name: 'arms long',
      base: sittingOn(machine),
      pose: { armRaise: 60, armPlane: 90, armTurn: 0, pronate: 0, elbow: 14 },
    },
    { name: 'curled', pause: 0.25, pose: { elbow: 125 } },
  ],
  view: { around: 55, above: 24, focus: upperBody },
  formView: { around: 88, above: 8 },
};
