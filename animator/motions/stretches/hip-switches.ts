import { mirrored, type Key, type Motion } from '../../motion';
import { kneesToLeft, leaningOnHands, wideMat } from '../shared/floor-stretches';

// The trailing hip is at its internal rotation limit, so the pelvis rolls further to lower that knee.
const left: Key = {
  ...kneesToLeft,
  base: leaningOnHands,
  seconds: 1.2,
  pause: 0.4,
  effort: 1,
  pose: { ...kneesToLeft.pose, turn: 22, lean: -36, tilt: 12, roll: 38, upperTwist: -26 },
  place: { ...kneesToLeft.place, kneeL: { y: 8 }, kneeR: { y: 7 } },
};

export const motion: Motion = {
  props: [wideMat(14)],
  keys: [
    left,
    {
      name: 'knees up',
      base: leaningOnHands,
      through: true,
      seconds: 1.2,
      effort: 0.3,
      pose: { ankle: -30 },
      place: { knee: { x: 28 } },
    },
    { ...mirrored(left), name: 'knees to the right' },
  ],
  view: { around: -62, above: 28 },
};
