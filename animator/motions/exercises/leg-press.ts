import { legPress, recliningOn, type Motion } from '../../motion';

const machine = legPress();

export const motion: Motion = {
  props: [machine],
  keys: [
    {
      name: 'legs long',
      base: recliningOn(machine, { feet: false }),
      pose: { knee: 14, hipTurn: 8 },
      place: {
        foot: { on: machine.plate, x: 17 },
        head: { on: machine.back },
        hand: { grip: machine.handle, thumb: [0, 1, 1] },
      },
    },
    { name: 'knees bent', pose: { knee: 96 } },
  ],
};
