import { standingCalfMachine, type Motion } from '../../motion';
import { lowerLegs } from '../shared/leg-work';

const machine = standingCalfMachine();

export const motion: Motion = {
  props: [machine],
  braced: true,
  always: {
    pose: { knee: 3, lean: 0, lowerFlex: 0, upperFlex: 0 },
    place: {
      chest: { x: 0, z: 2 },
      ball: { on: machine.step, x: machine.ball[0], z: machine.ball[2], points: 'forward' },
      hand: { grip: machine.handle, thumb: [0, 1, -0.5], rides: 'chest', y: 8 },
      elbow: { x: 24 },
    },
  },
  keys: [
    {
      name: 'heels low',
      pause: 0.6,
      base: { pose: { y: 104, armRaise: 35, armPlane: 70, elbow: 128, pronate: 90 } },
      pose: { ankle: 18 },
    },
    { name: 'on the toes', pause: 0.5, pose: { ankle: -38 } },
  ],
  view: { around: 130, above: 8, focus: lowerLegs },
  formView: { around: 100, above: 8 },
};
