import type { Motion } from '../../motion';
import { armsForward, armsOverhead, feetTogether } from '../shared/standing-poses';

export const motion: Motion = {
  view: { around: 62, above: 6 },
  keys: [
    { name: 'standing', base: feetTogether() },
    { name: 'arms forward', through: true, seconds: 1.1, pose: armsForward, hands: 'prayer' },
    { name: 'arms overhead', through: true, seconds: 0.9, pose: { ...armsOverhead, armRaise: 160, upperFlex: -4 } },
    {
      name: 'chest lifted',
      seconds: 1.3,
      pose: { ...armsOverhead, knee: 2, lean: -3, lowerFlex: -5, upperFlex: -15, neckFlex: -12 },
      place: { pelvis: { z: 8 } },
    },
  ],
};
