import { sittingOn, tricepsMachine, type Motion } from '../../motion';
import { armsOnPad, upperBody } from '../shared/arm-work';

const machine = tricepsMachine();

export const motion: Motion = {
  props: [machine],
  always: armsOnPad(machine, { grip: machine.handle }),
  keys: [
    {
      name: 'elbows bent',
      base: sittingOn(machine),
      pose: { armRaise: 70, armPlane: 90, armTurn: 0, pronate: 90, elbow: 122 },
    },
    { name: 'arms straight', pause: 0.25, pose: { elbow: 8 } },
  ],
  view: { around: 112, above: 4, focus: upperBody },
  formView: { around: 55, above: 12 },
};
