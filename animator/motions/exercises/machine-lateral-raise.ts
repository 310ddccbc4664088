import { lateralRaiseMachine, recliningOn, type Motion } from '../../motion';

const machine = lateralRaiseMachine();

export const motion: Motion = {
  props: [machine],
  always: { pose: { elbow: 90, armPlane: 0, armTurn: 0, pronate: 90 }, place: { hand: { grip: machine.handle } } },
  keys: [
    { name: 'elbows by the ribs', base: recliningOn(machine, { feet: [18, 44] }), pose: { armRaise: 14 } },
    { name: 'shoulder height', pause: 0.25, pose: { armRaise: 88, shrug: -4 } },
  ],
};
