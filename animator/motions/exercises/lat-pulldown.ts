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
      name: 'bar at the collarbones',
      pose: { ...bladesDown, upperFlex: -8, neckFlex: 6, armRaise: 30, armPlane: 15 },
      place: { hand: { y: 111, z: 3 } },
    },
  ],
  view: { around: 165, above: 10, focus: upperBody },
  formView: { around: 108, above: 8 },
};
