import { legPress, recliningOn, type Motion } from '../../motion';

const machine = legPress();

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    place: {
      foot: { on: machine.plate, x: 17, points: [0.2, 0.85, -0.53] },
      head: { on: machine.back },
      hand: { grip: machine.handle, thumb: [0, 1, 0.3] },
    },
  },
  keys: [
    { name: 'legs long', base: recliningOn(machine, { feet: false }), pose: { hipFlex: 80, knee: 14, ankle: -11 } },
    { name: 'knees bent', pose: { hipFlex: 122, knee: 96, ankle: 28 }, place: { knee: { x: 20 } } },
  ],
};
