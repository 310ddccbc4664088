import { hipMachine, recliningOn, type Motion } from '../../motion';
import { seatedAtHipMachine } from '../shared/leg-work';

const machine = hipMachine({ push: 'out' });

export const motion: Motion = {
  props: [machine],
  always: seatedAtHipMachine(machine),
  keys: [
    { name: 'knees together', base: recliningOn(machine, { feet: false }), pose: { hipOut: 3 } },
    { name: 'knees apart', pause: 0.45, pose: { hipOut: 40 } },
  ],
  view: { around: 72, above: 28, focus: ['pelvis', 'lumbar2', 'shinL', 'shinR'] },
  formView: { around: -50, above: 42 },
};
