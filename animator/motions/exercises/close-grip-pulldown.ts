import { latPulldown, sittingOn, type Motion } from '../../motion';
import { bladesDown, straightWrists, upperBody } from '../shared/pulls';

const machine = latPulldown({ attachment: 'vHandle' });

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, lean: -10, lowerFlex: -2, pronate: 85 },
    place: { hand: { grip: machine.handle, x: 8, faces: 'in' } },
  },
  keys: [
    {
      name: 'arms long',
      base: sittingOn(machine),
      pose: { armRaise: 148, armPlane: 100, elbow: 10, shrug: 10, neckFlex: 4 },
      place: { hand: { z: 8 } },
    },
    {
      name: 'handle at the breastbone',
      pose: { ...bladesDown, upperFlex: -6, neckFlex: 10, armRaise: 16, armPlane: 15 },
      place: { hand: { y: 100, z: 9 } },
    },
  ],
  view: { around: 150, above: 10, focus: upperBody },
  formView: { around: 98, above: 8 },
};
