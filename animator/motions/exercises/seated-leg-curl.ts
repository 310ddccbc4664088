import { recliningOn, seatedLegCurl, type Motion } from '../../motion';

const machine = seatedLegCurl();
const [x, y, z] = machine.knee;

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { ankle: 5, hipTurn: 0, neckFlex: 8 },
    place: { hand: { grip: machine.handle, thumb: 'forward' }, knee: { x: x + 1.5, y, z } },
  },
  keys: [
    { name: 'legs long', base: recliningOn(machine, { feet: false }), pose: { knee: 6 } },
    { name: 'heels under', pause: 0.3, pose: { knee: 105 } },
  ],
  view: { around: 80, above: 2 },
  formView: { around: 40, above: 12 },
};
