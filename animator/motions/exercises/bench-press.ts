import { adjustableBench, barbell, benchUprights, recliningOn, type Motion } from '../../motion';

const bench = adjustableBench();
const bar = barbell({ plates: 'medium' });

export const motion: Motion = {
  props: [bench, benchUprights(), bar],
  always: {
    pose: { shoulderForward: -10, lowerFlex: -8, upperFlex: -6 },
    place: { hand: { grip: bar.handle, thumb: 'in' }, head: { on: bench.back } },
  },
  keys: [
    {
      name: 'arms straight',
      base: recliningOn(bench),
      pose: { armRaise: 90, elbow: 6, armPlane: 75 },
      place: { hand: { x: 36, z: -48 } },
    },
    { name: 'on the chest', place: { hand: { y: 70, z: -35 }, forearm: { points: 'up' } } },
  ],
};
