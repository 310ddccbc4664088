import { adjustableBench, dumbbells, recliningOn, type Motion } from '../../motion';
import { dumbbellsOverhead, sittingTall } from '../shared/presses';

const bench = adjustableBench({ incline: 85 });
const weights = dumbbells({ weight: 'light' });

export const motion: Motion = {
  props: [bench, weights],
  always: sittingTall(bench, weights.handle),
  keys: [
    {
      name: 'palms facing you',
      base: recliningOn(bench, { feet: [22, 44] }),
      pose: { armRaise: 36, armPlane: 88, armTurn: 0, elbow: 136, pronate: 4 },
    },
    {
      name: 'opening',
      through: true,
      seconds: 0.8,
      pose: { pronate: 62 },
      place: { arm: { points: [0.72, -0.15, 0.68] }, forearm: { points: 'up' } },
    },
    { ...dumbbellsOverhead, seconds: 0.8 },
  ],
};
