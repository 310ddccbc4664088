import type { Motion } from '../../motion';
import { armsForward, armsOverhead, feetTogether } from '../shared/standing-poses';

export const motion: Motion = {
  view: { around: 72, above: 8 },
  keys: [
    { name: 'standing', base: feetTogether() },
    { name: 'arms forward', through: true, seconds: 0.9, effort: 0.1, pose: armsForward, hands: 'prayer' },
    { name: 'arms overhead', through: true, seconds: 0.9, effort: 0.2, pose: armsOverhead },
    {
      name: 'sitting back',
      seconds: 1.9,
      pose: { ...armsOverhead, lean: 38, lowerFlex: 0, upperFlex: -5, neckFlex: -5, knee: 78, ankle: 25 },
    },
  ],
};
