import { latPulldown, sittingOn, type Motion } from '../../motion';
import { bladesDown, straightWrists, upperBody } from '../shared/pulls';

const machine = latPulldown();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, lean: -9, lowerFlex: -2 },
    place: { hand: { grip: machine.handle, thumb: 'in' } },
  },
  keys: [
    {
      name: 'arms straight',
      base: sittingOn(machine),
      pose: { armRaise: 152, armPlane: 45, elbow: 8, shrug: 10, neckFlex: 4 },
      place: { hand: { x: 36, z: 6 } },
    },
    {
      name: 'bar at the upper chest',
      pose: { ...bladesDown, upperFlex: -8, neckFlex: 6, armRaise: 24, armPlane: 4, elbow: 133 },
      place: { hand: { y: 105, z: 2 } },
    },
  ],
  view: { around: 165, above: 10, focus: upperBody },
  formView: { around: 108, above: 8 },
};
