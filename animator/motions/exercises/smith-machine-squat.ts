import { smithMachine, standing, type Motion } from '../../motion';
import { barOnBack } from '../shared/leg-work';

const machine = smithMachine({ minBarHeight: 100 });

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: barOnBack(machine.handle),
  keys: [
    { name: 'standing', base: standing({ x: 19, z: 16, toesOut: 16 }), pose: { lean: 6, knee: 6 } },
    { name: 'bottom', pose: { lean: 28, neckFlex: -12 }, place: { hip: { from: 'knee', y: 0 }, knee: { x: 23.5 } } },
  ],
  view: { around: -25, above: 10 },
  formView: { around: 52, above: 8 },
};
