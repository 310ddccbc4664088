import { pecDeck, recliningOn, type Motion } from '../../motion';

const machine = pecDeck();

export const motion: Motion = {
  props: [machine],
  always: {
    pose: { elbow: 27, lowerFlex: -2, upperFlex: 0 },
    place: { hand: { grip: machine.handle, thumb: 'up' }, head: { on: machine.back } },
  },
  keys: [
    {
      name: 'wide',
      base: recliningOn(machine, { feet: [18, 44] }),
      pose: { armRaise: 80, armPlane: 0, armTurn: 6, shoulderForward: -6 },
    },
    { name: 'together', pause: 0.3, pose: { armPlane: 85, armTurn: -80, shoulderForward: 0 } },
  ],
  view: { around: 28, above: 22 },
  formView: { around: -55, above: 10 },
};
