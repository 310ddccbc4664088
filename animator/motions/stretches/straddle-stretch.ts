import { floor, type Goal, type Motion } from '../../motion';
import { hipsLevel, legsWide, straddling, wideMat } from '../shared/floor-stretches';

const palm = (x: number, z: number): Goal => ({ on: floor, x, z, points: 'forward' });

export const motion: Motion = {
  props: [wideMat(38)],
  always: { pose: legsWide, place: { thigh: { faces: 'up' } } },
  keys: [
    { name: 'legs wide', base: straddling },
    {
      name: 'hands forward',
      through: true,
      seconds: 0.7,
      pose: { lean: 4, lowerFlex: 10 },
      place: { hand: { x: 18, y: 24, z: 34, faces: 'down' } },
    },
    {
      name: 'palms down',
      seconds: 0.8,
      pose: { lean: 14, lowerFlex: 10, upperFlex: 3, elbow: 22 },
      place: { hand: palm(16, 46) },
    },
    { name: 'left hand forward', seconds: 0.8, pose: { lean: 23, elbowL: 12 }, place: { handL: palm(17, 60) } },
    { name: 'right hand forward', seconds: 0.9, pose: { lean: 32, elbowR: 12 }, place: { handR: palm(-17, 73) } },
    {
      name: 'tipped forward',
      seconds: 1,
      pose: { ...hipsLevel, lean: 35, lowerFlex: 10, upperFlex: 2, elbow: 8 },
      place: { handL: palm(17, 73) },
    },
  ],
  view: { around: 36, above: 26 },
};
