import { crunchMachine, sittingOn, type Motion } from '../../motion';
import { straightWrists } from '../shared/pulls';

const machine = crunchMachine();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { ...straightWrists, lean: 0, armRaise: 75, armPlane: 80, pronate: 90 },
    place: { hand: { grip: machine.handle, rides: 'chest', x: 18, y: 30, z: 16 } },
  },
  keys: [
    { name: 'upright', base: sittingOn(machine, { feet: [12, 43] }), pose: { elbow: 125 } },
    { name: 'curled', pause: 0.4, pose: { lowerFlex: 28, upperFlex: 32, neckFlex: 6 } },
  ],
};
