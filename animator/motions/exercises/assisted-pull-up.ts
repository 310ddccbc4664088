import { assistMachine, type Motion } from '../../motion';
import { bladesDown, hangingFrom, straightWrists, upperBody } from '../shared/pulls';

const machine = assistMachine();

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { ...straightWrists, hipFlex: 0, lowerFlex: 0, ankle: -45 },
    place: {
      knee: { x: machine.knee[0], z: machine.knee[2] },
      shin: { points: 'back' },
      hand: { grip: machine.pullUpHandle, thumb: 'in', x: 34 },
    },
  },
  keys: [
    { name: 'arms straight', base: hangingFrom(machine.barHeight), pose: { knee: 90, elbow: 8, shrug: 8 } },
    {
      name: 'chin at the hands',
      pose: { ...bladesDown, lean: -7, upperFlex: -6, neckFlex: 6, armRaise: 40, armPlane: 30 },
      place: { chin: { y: machine.barHeight + 1 } },
    },
  ],
  view: { around: 165, above: 8, focus: upperBody },
  formView: { around: 105, above: 6 },
};
