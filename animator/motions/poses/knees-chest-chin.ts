import { floor, plank, type Motion } from '../../motion';
import { chestAndChinDown, highPlank } from '../shared/face-down';

export const motion: Motion = {
  view: { around: 82, above: 8 },
  keys: [
    { ...highPlank, base: plank({ hands: 49, handX: 23 }), place: { shoulder: { z: 46 } } },
    { name: 'knees down', seconds: 1.4, pose: { elbow: 5, lowerFlex: -6 }, place: { knee: { on: floor } } },
    { name: 'chest and chin down', seconds: 2.4, ...chestAndChinDown },
  ],
};
