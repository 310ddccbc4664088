import { reverseFly, sittingOn, type Motion } from '../../motion';

const machine = reverseFly();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { elbow: 27, lean: 4, shrug: -4 },
    place: { chest: { on: machine.chestPad }, hand: { grip: machine.handle, thumb: 'up' } },
  },
  keys: [
    { name: 'ahead', base: sittingOn(machine), pose: { armRaise: 88, armPlane: 80, armTurn: -72 } },
    {
      name: 'in line with the shoulders',
      pause: 0.25,
      pose: { armRaise: 85, armPlane: -10, armTurn: 10, shoulderForward: -10 },
    },
  ],
  view: { around: 160, above: 30 },
  formView: { around: -62, above: 14 },
};
