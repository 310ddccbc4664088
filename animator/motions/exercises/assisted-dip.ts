import { assistMachine, type Motion } from '../../motion';
import { upperBody, uprightDip } from '../shared/arm-work';

const machine = assistMachine();

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    place: {
      knee: { x: machine.knee[0], z: machine.knee[2] },
      shin: { points: 'back' },
      hand: { grip: machine.dipHandle, thumb: 'forward', z: 8 },
    },
  },
  keys: uprightDip({ pose: { y: 130, knee: 95, ankle: -45, armRaise: 12, armPlane: 0, armTurn: 0, pronate: 90 } }),
  view: { around: 122, above: 12, focus: [...upperBody, 'shinL', 'shinR'] },
  formView: { around: -88, above: 8 },
};
