import { cableTower, standing, type Motion } from '../../motion';
import { standingStill } from '../shared/shoulder-raises';

const cable = cableTower({ attachment: 'rope', height: 14, from: [0, 58] });

export const motion: Motion = {
  props: [cable],
  always: { pose: standingStill, place: { hand: { grip: cable.handle } } },
  keys: [
    {
      name: 'at the thighs',
      base: standing({ x: 14 }),
      pose: { armRaise: 14, armPlane: 95, armTurn: -50, elbow: 10, pronate: 120, wristSide: -22 },
      place: { hand: { x: 14, z: 17 } },
    },
    {
      name: 'elbows level',
      pause: 0.45,
      pose: { armRaise: 86, armPlane: -2, armTurn: -44, elbow: 136, pronate: 105, wristSide: -22, shoulderForward: -6 },
      place: { hand: { x: 25, y: 127, z: 17 } },
    },
  ],
  view: { around: 54, above: 18 },
  formView: { around: -125, above: 8 },
};
