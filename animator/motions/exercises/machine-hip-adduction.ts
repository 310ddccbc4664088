import { hipMachine, recliningOn, type Motion } from '../../motion';
import { seatedAtHipMachine } from '../shared/leg-work';

const machine = hipMachine({ push: 'in' });

export const motion: Motion = {
  props: [machine],
  always: seatedAtHipMachine(machine),
  keys: [
    { name: 'knees apart', effort: 0.4, base: recliningOn(machine, { feet: false }), pose: { hipOut: 40 } },
    { name: 'squeezing', through: true, seconds: 0.6, effort: 1, pose: { hipOut: 29 } },
    { name: 'pads together', seconds: 0.9, pause: 0.6, pose: { hipOut: 7.5 } },
  ],
  view: { around: -18, above: 30 },
  formView: { around: 40, above: 18 },
};
