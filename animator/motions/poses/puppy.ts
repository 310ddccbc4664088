import { floor, type Goal, type Motion } from '../../motion';
import { tableTop } from '../shared/face-down';

const palmAt = (x: number, z: number): Goal => ({ on: floor, x, z, points: 'forward' });

export const motion: Motion = {
  view: { around: 62, above: 40 },
  always: { pose: { turn: 0, tilt: 0, roll: 0 }, place: { pelvis: { x: 0, z: 0 }, head: { x: 0 } } },
  keys: [
    tableTop,
    {
      name: 'left hand forward',
      through: true,
      seconds: 0.7,
      pose: { lean: 88, elbowL: 6 },
      place: { handL: palmAt(20, 86) },
    },
    {
      name: 'right hand forward',
      through: true,
      seconds: 1.3,
      pose: { lean: 107, elbowR: 6, shrugR: 14 },
      place: { handR: palmAt(-22, 113) },
    },
    {
      name: 'arms long',
      through: true,
      seconds: 0.8,
      pose: { lean: 110, elbow: 6, shrug: 14 },
      place: { handL: palmAt(22, 113) },
    },
    {
      name: 'puppy',
      seconds: 1.6,
      pose: { lean: 130, lowerFlex: -10, upperFlex: -8, neckFlex: 6, shrug: 16 },
      place: { head: { on: floor } },
    },
  ],
};
