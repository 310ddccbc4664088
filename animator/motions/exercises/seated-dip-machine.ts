import { recliningOn, seatedDip, type Motion } from '../../motion';
import { upperBody } from '../shared/arm-work';

const machine = seatedDip();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { lowerFlex: 0, upperFlex: -2, neckFlex: 2, shrug: -2, wrist: -5 },
    place: { hand: { grip: machine.handle, thumb: 'forward' } },
  },
  keys: [
    {
      name: 'elbows square',
      base: recliningOn(machine, { feet: [13, 44] }),
      pose: { armRaise: 62, armPlane: -68, elbow: 88 },
      place: { elbow: { x: 28 } },
    },
    { name: 'arms straight', pause: 0.25, pose: { armRaise: 15, armPlane: 0, armTurn: 0, elbow: 8 } },
  ],
  view: { around: 118, above: 10, focus: upperBody },
  formView: { around: -66, above: 10 },
};
