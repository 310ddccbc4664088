import { legExtension, recliningOn, type Motion } from '../../motion';

const machine = legExtension();
const [x, y, z] = machine.knee;

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { ankle: 4, hipTurn: 0, neckFlex: 8 },
    place: { hand: { grip: machine.handle, thumb: 'forward' }, knee: { x: x + 1.5, y, z } },
  },
  keys: [
    { name: 'knees bent', base: recliningOn(machine, { feet: false }), pose: { knee: 90 } },
    { name: 'legs straight', pause: 0.4, pose: { knee: 2 } },
  ],
};
