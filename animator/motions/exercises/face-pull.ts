import { cableTower, standing, type Motion } from '../../motion';
import { standingStill } from '../shared/shoulder-raises';

const cable = cableTower({ attachment: 'rope', height: 172, from: [0, 135] });

export const motion: Motion = {
  props: [cable],
  always: {
    pose: { ...standingStill, knee: 8, z: 0, chinTuck: 4, neckFlex: 0, wrist: 0 },
    place: { hand: { grip: cable.handle } },
  },
  keys: [
    {
      name: 'reaching',
      base: standing({ x: 16 }),
      pose: { armRaise: 104, armPlane: 93, armTurn: -60, elbow: 8, pronate: 50, wristSide: 12, shoulderForward: 6 },
    },
    {
      name: 'elbows wide',
      through: true,
      seconds: 0.75,
      pose: { shoulderForward: -2 },
      place: { hand: { x: 19, y: 163, z: 38, thumb: [-0.4, 0.6, -0.7] }, elbow: { y: 148 } },
    },
    {
      name: 'beside the ears',
      seconds: 0.75,
      pause: 0.3,
      pose: { shoulderForward: -12 },
      place: { hand: { x: 27, y: 170, z: 3, thumb: [-0.2, 0, -1] }, elbow: { y: 145 } },
    },
  ],
  view: { around: 138, above: 14 },
  formView: { around: -140, above: 8 },
};
